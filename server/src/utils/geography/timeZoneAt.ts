import {find, setCache} from 'geo-tz/all';
import {LRUCache} from 'lru-cache';
import type {Point} from '../../rules/geometry';

// The library's own cache of borders has no bound.
setCache({store: new LRUCache({max: 500})});

export function timeZoneAt({lat, lon}: Point): string {
    return find(lat, lon)[0] ?? 'UTC';
}
