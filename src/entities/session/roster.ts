import type {Participant, Person, Snapshot} from '@noshnod/contract';
import sortBy from 'lodash/sortBy';
import {listOf} from '../wording';
import type {SessionView} from './SessionView';

/** Those who must all like a place for it to match. */
export function countedParticipants({participants}: Pick<Snapshot, 'participants'>): Participant[] {
    return participants.filter(participant => !participant.dropped);
}

export function isDropped({participants}: Pick<Snapshot, 'participants'>, userId: string): boolean {
    return participants.some(participant => participant.userId === userId && participant.dropped);
}

/** A brand-new member can be mentioned a moment before the snapshot that names them arrives. */
export function findPerson({people}: Pick<Snapshot, 'people'>, id: string): Person {
    return people.find(person => person.id === id) ?? {id, displayName: 'Someone', photoUrl: null};
}

export function isActiveHost({session, userId}: SessionView): boolean {
    return session.status === 'active' && session.hostId === userId;
}

/** Members of the group who are not in the session, with those who asked to join first. */
export function outsiders(view: SessionView, members: readonly Person[]): Person[] {
    const outside = members.filter(({id}) => !view.participants.some(({userId}) => userId === id));
    return sortBy(outside, ({id}) => !view.joinRequestIds.includes(id));
}

export function namesOf(view: SessionView, userIds: readonly string[]): string {
    return listOf(userIds.map(userId => findPerson(view, userId).displayName));
}
