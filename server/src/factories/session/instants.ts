import {LRUCache} from 'lru-cache';

// The rows of a commit share a few times, and writing one out is slow.
const instants = new LRUCache<number, string>({max: 1000, memoMethod: time => new Date(time).toISOString()});

export function toInstant(time: number): string;
export function toInstant(time: number | null): string | null;
export function toInstant(time: number | null): string | null {
    return time === null ? null : instants.memo(time);
}
