import type {OutsideRecord} from '../../utils/placeFiles/OutsideRecord';
import {kindFromRecord, kindNamed} from './kindFromRecord';

export const FORMER_AMENITY_KEYS = ['disused:amenity', 'abandoned:amenity', 'was:amenity'];

const FOR_GOOD = /permanently.closed|closed.(permanently|for.good|down)|out.of.business/i;
const CLOSED_NAME = /[([]closed( in)?[ \d-]*[)\]]|^closed ?[-:]|[-–:] closed$|^(closed|vacant)$/i;

export function isClosedForGood(record: OutsideRecord): boolean {
    const {tags, listing} = record;
    // An open eatery may carry these keys too, about the one that was there before it.
    if (!kindFromRecord(record)) {
        return FORMER_AMENITY_KEYS.some(key => tags[key] && kindNamed(tags[key]));
    }
    const {name = '', opening_hours: hours = '', end_date: end = ''} = tags;
    return (
        tags.disused === 'yes' ||
        tags.abandoned === 'yes' ||
        (/^\d{4}(-\d\d){0,2}$/.test(end) && end < new Date().toISOString().slice(0, end.length)) ||
        [name, listing?.status ?? ''].some(text => CLOSED_NAME.test(text) || FOR_GOOD.test(text)) ||
        FOR_GOOD.test(hours)
    );
}
