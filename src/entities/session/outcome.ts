import {rankNearMatches, sortPlaces, type NearMatch, type Restaurant, type Snapshot} from '@noshnod/contract';
import {countedParticipants} from './roster';

/** In the host's order. */
export function matchedPlaces({candidates, matches, session}: Snapshot): Restaurant[] {
    const matchedIds = new Set(matches.map(match => match.restaurantId));
    return sortPlaces(
        candidates.filter(place => matchedIds.has(place.id)),
        session.sort,
    );
}

export function nearMatches(snapshot: Snapshot): NearMatch[] {
    const likes = new Map(snapshot.totals.map(total => [total.restaurantId, total.likes]));
    const places = sortPlaces(snapshot.candidates, snapshot.session.sort);
    return rankNearMatches(places, place => likes.get(place.id) ?? 0, countedParticipants(snapshot).length);
}

export function decidedPlace({candidates, session}: Snapshot): Restaurant | null {
    return candidates.find(place => place.id === session.decision?.restaurantId) ?? null;
}

export function likesOn({totals}: Snapshot, place: Restaurant): number {
    return totals.find(total => total.restaurantId === place.id)?.likes ?? 0;
}

/** A participant can rate the matches of a session that has ended. */
export function isRatable({session, matches}: Pick<Snapshot, 'session' | 'matches'>, place: Restaurant): boolean {
    return session.status === 'ended' && matches.some(match => match.restaurantId === place.id);
}
