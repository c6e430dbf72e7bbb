import type {Restaurant, Session} from '@noshnod/contract';
import {formatDay, formatTime} from '../dates';
import {countOf} from '../wording';
import {likesOn, matchedPlaces} from './outcome';
import {countedParticipants, namesOf} from './roster';
import type {SessionView} from './SessionView';

/** "Ends today at 7:30 PM". A session never has more than a day left. */
export function describeEnd(endsAt: Session['endsAt'], now: number): string {
    // An offline phone cannot know whether the others' swipes have kept it going.
    if (Date.parse(endsAt) <= now) {
        return 'May have ended';
    }
    return `Ends ${formatDay(endsAt, now).toLowerCase()} at ${formatTime(endsAt)}`;
}

export function describeSupport(view: SessionView, place: Restaurant): string {
    const likes = likesOn(view, place);
    const counted = countedParticipants(view).length;
    return likes === counted ? 'Liked by everyone' : `Liked by ${likes} of ${counted}`;
}

/** What the host should know before adding late members. */
export function describeAdding(view: SessionView, userIds: readonly string[]): string {
    const rule = `A place will match only once ${namesOf(view, userIds)} ${userIds.length > 1 ? 'like' : 'likes'} it too.`;
    const withdrawn = matchedPlaces(view).map(place => place.name);
    return withdrawn.length > 0
        ? `${rule} Until then, this withdraws ${countOf(withdrawn.length, 'match', 'matches')}: ${withdrawn.join(', ')}.`
        : rule;
}

/** What follows "No restaurants found": where the data ends, and who can change the search. */
export function explainEmptyDeck(view: SessionView): string {
    const {coverageGap, areaLabel, hostId} = view.session;
    return [
        coverageGap && `Noshnod has no places around ${areaLabel} yet.`,
        coverageGap?.nearestArea && `The nearest area that it covers is ${coverageGap.nearestArea.label}.`,
        hostId !== view.userId && `Ask ${namesOf(view, [hostId])} to change the search.`,
    ]
        .filter(Boolean)
        .join(' ');
}

/** Who picks the place, for the middle of a sentence. */
export function chooserName(view: SessionView): string {
    return view.session.hostId === view.userId ? 'you' : namesOf(view, [view.session.hostId]);
}
