import type {Snapshot} from '@noshnod/contract';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import type {Toast} from '../Toast';
import {listOf} from '../wording';
import {matchedPlaces} from './outcome';
import {findPerson, isDropped} from './roster';

type Reporter = (before: Snapshot, after: Snapshot, userId: string) => Toast | null;

const newMatches: Reporter = (before, after) => {
    const formed = before.matches === after.matches ? [] : differenceWith(after.matches, before.matches, isEqual);
    if (formed.length === 0) {
        return null;
    }
    return {
        tone: 'match',
        topic: `match ${after.session.id}`,
        title: formed.length === 1 ? "It's a match!" : `${formed.length} new matches!`,
        body: listOf(matchedPlaces({...after, matches: formed}).map(place => place.name)),
        destination: {name: 'Sessions/Show', params: {sessionId: after.session.id, panel: 'matches'}},
    };
};

const ownStanding: Reporter = (before, after, userId) => {
    if (isDropped(before, userId) === isDropped(after, userId)) {
        return null;
    }
    return isDropped(after, userId)
        ? {tone: 'info', title: 'The group went on without you', body: 'You can still chat and see where they go.'}
        : {tone: 'info', title: 'Your swipes count again'};
};

const newHost: Reporter = (before, after, userId) => {
    const {hostId} = after.session;
    if (hostId === before.session.hostId) {
        return null;
    }
    return {
        tone: 'info',
        title: hostId === userId ? "You're the host now" : `${findPerson(after, hostId).displayName} is the host now`,
    };
};

const ending = ({session}: Snapshot): Toast => ({
    tone: 'info',
    title: 'The session has ended',
    body: session.groupName,
    destination: {name: 'History/Show', params: {sessionId: session.id}},
});

/** What to tell the user. It compares states instead of reading events, so it also covers what happened offline. */
export function sessionNews(before: Snapshot, after: Snapshot, userId: string): Toast[] {
    if (after.session.status === 'ended') {
        // Whatever else a phone missed is stale by now.
        return before.session.status === 'active' ? [ending(after)] : [];
    }
    return [newHost, ownStanding, newMatches].flatMap(report => report(before, after, userId) ?? []);
}
