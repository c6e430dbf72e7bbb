import OpeningHours, {type nominatim_object as Location} from 'opening_hours';

// The library works in the process's time zone. UTC skips and repeats no hour, so it can stand for any wall clock.
process.env.TZ = 'UTC';

export type ParsedHours = OpeningHours;

/** What holidays and the sun's times depend on. */
export interface Locality {
    countryCode: string | null;
    territory: string | null;
    lat: number;
    /** Degrees east of the meridian on which the local clock shows solar time. */
    lon: number;
}

function toLocation({countryCode, territory, lat, lon}: Locality): Location {
    // Its types ask for numbers, but it ignores coordinates that are not strings.
    const location = {
        lat: `${lat}`,
        lon: `${lon}`,
        address: {country_code: countryCode?.toLowerCase(), state: territory},
    };
    return location as unknown as Location;
}

/** Throws on unreadable text, and on holidays that are unknown in the locality. Without one, only syntax is checked. */
export function parseHours(text: string, locality?: Locality): ParsedHours {
    // Leading separators take the library exponential time.
    return new OpeningHours(text.replace(/^[\s;]+/, ''), locality ? toLocation(locality) : null);
}

/** Runs synchronous work with the library, and gives null if it throws. */
export function attempt<Result>(work: () => Result): Result | null {
    /* eslint-disable no-console -- The library prints some of what it throws, and has no option against it. */
    const printError = console.error;
    console.error = () => {};
    try {
        return work();
    } catch {
        return null;
    } finally {
        console.error = printError;
    }
    /* eslint-enable no-console */
}
