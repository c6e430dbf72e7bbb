import type {Participant, Snapshot} from '@noshnod/contract';
import sortBy from 'lodash/sortBy';
import {countedParticipants, isActiveHost} from './roster';
import type {SessionView} from './SessionView';

const FEWEST_COUNTED = 2;

export type Standing = Participant['progress'] | 'dropped';

/** Those who hold the group up come first. */
export const STANDING_NAMES: Record<Standing, string> = {
    notStarted: 'Not started',
    swiping: 'Swiping',
    done: 'Done',
    dropped: 'Not counted',
};

export function standingOf({dropped, progress}: Participant): Standing {
    return dropped ? 'dropped' : progress;
}

export function slowestFirst(participants: readonly Participant[]): Participant[] {
    return sortBy(participants, participant => Object.keys(STANDING_NAMES).indexOf(standingOf(participant)));
}

/** The others who count and have not finished. */
export function awaited(view: SessionView): Participant[] {
    return slowestFirst(countedParticipants(view)).filter(
        ({userId, progress}) => userId !== view.userId && progress !== 'done',
    );
}

/** How many the host may drop, since a drop never leaves fewer than two. */
export function mostDroppable(view: SessionView): number {
    return Math.max(0, countedParticipants(view).length - FEWEST_COUNTED);
}

/** Those whom this user may go on without. */
export function droppable(view: SessionView, now: number): Participant[] {
    return isActiveHost(view) && mostDroppable(view) > 0
        ? awaited(view).filter(({droppableAt}) => Date.parse(droppableAt) <= now)
        : [];
}

/** Any participant can, once the server has not heard from the host for long enough. */
export function canTakeOver({session}: Pick<Snapshot, 'session'>, userId: string, now: number): boolean {
    return session.status === 'active' && session.hostId !== userId && now >= Date.parse(session.takeOverAt);
}
