import type {Restaurant} from '@noshnod/contract';
import type {DeviceInfo} from '../../definitions/Device';

interface PlaceLinks {
    directions: string;
    website: string | null;
    call: string | null;
    menu: string | null;
}

// Any other scheme could start another app on the say-so of whoever edited the map.
function webAddress(url: string | null): string | null {
    return url && /^https?:\/\/\S/.test(url) ? url : null;
}

function directions({name, lat, lon}: Restaurant, platform: DeviceInfo['platform']): string {
    const point = `${lat.toFixed(6)},${lon.toFixed(6)}`;
    // Android reads the label between parentheses, so it may hold none.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    return platform === 'ios' ? `https://maps.apple.com/?daddr=${point}` : `geo:${point}?q=${point}(${label})`;
}

/** Each is null where the place lacks its data. */
export function placeLinks(place: Restaurant, platform: DeviceInfo['platform']): PlaceLinks {
    const digits = place.phone?.replace(/[^\d+]/g, '');
    return {
        directions: directions(place, platform),
        website: webAddress(place.website),
        call: digits ? `tel:${digits}` : null,
        menu: webAddress(place.menuUrl),
    };
}

/** Its link opens on any phone, which a link to one system's maps does not. */
export function decisionText({name, address, lat, lon, isSample}: Restaurant): string {
    const map = `https://www.openstreetmap.org/?mlat=${lat.toFixed(6)}&mlon=${lon.toFixed(6)}&zoom=17`;
    return [`We're going to ${name}${isSample ? ' (a sample place)' : ''}!`, address, map].filter(Boolean).join('\n');
}
