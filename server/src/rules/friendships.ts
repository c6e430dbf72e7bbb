import type {Relation} from '@noshnod/contract';
import type Friendship from '../entities/Friendship';

export function otherParty({requesterId, addresseeId}: Friendship, userId: string): string {
    return requesterId === userId ? addresseeId : requesterId;
}

/** What one of its two parties sees of a friendship. A requester is never shown that they were declined. */
export function relationSeenBy(userId: string, {status, requesterId, withdrawn}: Friendship): Relation {
    if (status === 'accepted') {
        return 'friend';
    }
    if (requesterId === userId) {
        return withdrawn ? 'none' : 'outgoing';
    }
    return status === 'pending' ? 'incoming' : 'none';
}

/** By the other person's id, in the order given, leaving out those of whom the user sees nothing. */
export function relationsSeenBy(userId: string, friendships: readonly Friendship[]): Map<string, Relation> {
    return new Map(
        friendships
            .map(friendship => [otherParty(friendship, userId), relationSeenBy(userId, friendship)] as const)
            .filter(([, relation]) => relation !== 'none'),
    );
}
