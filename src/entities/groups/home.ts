import type {Group, RatingPrompt, SessionSummary} from '@noshnod/contract';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import {isSameDay} from '../dates';

function isCurrent({decision, endedAt}: SessionSummary, now: number): boolean {
    // A decision made at noon may be for dinner, so it stays for the rest of the day.
    return !endedAt || (!!decision && isSameDay(endedAt, new Date(now).toISOString()));
}

/** The user's sessions that get a card on Home: the active ones, then today's decisions, each newest first. */
export function currentSessions(groups: readonly Group[], userId: string, now: number): SessionSummary[] {
    const sessions = groups
        .flatMap(group => group.latestSession ?? [])
        .filter(session => session.participantIds.includes(userId) && isCurrent(session, now));
    return orderBy(sessions, [({endedAt}) => !endedAt, ({startedAt}) => Date.parse(startedAt)], ['desc', 'desc']);
}

/** Home asks about one meal at a time, the latest first. */
export function duePrompt(
    prompts: readonly RatingPrompt[],
    dismissedSessionIds: readonly string[],
    now: number,
): RatingPrompt | undefined {
    return maxBy(
        prompts.filter(
            ({sessionId, askFrom}) => Date.parse(askFrom) <= now && !dismissedSessionIds.includes(sessionId),
        ),
        ({askFrom}) => Date.parse(askFrom),
    );
}
