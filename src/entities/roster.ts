import type {Participant, Person, Snapshot} from '@noshnod/contract';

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

/** Any participant can, once the server has not heard from the host for long enough. */
export function canTakeOver({session}: Pick<Snapshot, 'session'>, userId: string, now: number): boolean {
    return session.status === 'active' && session.hostId !== userId && now >= Date.parse(session.takeOverAt);
}
