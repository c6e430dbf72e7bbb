import {IANAZone} from 'luxon';

/** An older iPhone lacks zones that were renamed since, such as Europe/Kyiv. Its own zone is then the best guess. */
export function knownZone(zone: string | undefined): string {
    return zone && IANAZone.create(zone).isValid ? zone : 'default';
}
