import type {Person, Relation, RouteReply} from '@noshnod/contract';
import {Any, IsNull} from 'typeorm';
import Friendship from '../../entities/Friendship';
import User from '../../entities/User';
import {byName, toPerson} from '../../factories/personReply';
import {relationsSeenBy} from '../../rules/friendships';
import type {Context} from '../Context';
import {caps} from '../limits/caps';
import {chosenBy} from './pairs';

/** Each list is in the order of names. */
export async function listFriends({db: {manager}}: Context, userId: string): Promise<RouteReply<'listFriends'>> {
    const chosen = await manager.findBy(Friendship, chosenBy(userId));
    const newestIncoming = await manager.find(Friendship, {
        where: {addresseeId: userId, status: 'pending'},
        order: {createdAt: 'DESC'},
        take: caps.incomingRequests,
    });
    const relations = relationsSeenBy(userId, [...chosen, ...newestIncoming]);
    const users = await manager.findBy(User, {id: Any([...relations.keys()]), suspendedAt: IsNull()});
    // A block ends a friendship and its requests, so nobody here is blocked.
    const people = users.map(user => toPerson(user, new Set())).sort(byName);
    const withRelation = (relation: Relation): Person[] => people.filter(({id}) => relations.get(id) === relation);
    return {friends: withRelation('friend'), incoming: withRelation('incoming'), outgoing: withRelation('outgoing')};
}
