import type {Relation} from '@noshnod/contract';
import {Not, type EntityManager} from 'typeorm';
import Block from '../../entities/Block';
import Friendship from '../../entities/Friendship';
import {relationsSeenBy} from '../../rules/friendships';
import {transact, type Transaction} from '../../utils/database/transact';
import Refusal from '../../utils/Refusal';
import {requireName} from '../accounts/standing';
import type {Context} from '../Context';
import {withdrawInvitations} from '../groups/invitations';
import {caps} from '../limits/caps';
import {between, chosenBy, lockPair, noSuchPerson} from './pairs';

async function requireRoom(manager: EntityManager, userId: string): Promise<void> {
    if ((await manager.countBy(Friendship, chosenBy(userId))) >= caps.friends) {
        throw new Refusal(
            'conflict',
            `You can have at most ${caps.friends} friends and sent requests. Remove some first.`,
        );
    }
}

/** What each of two people sees of the other. */
async function readViews(
    manager: EntityManager,
    userId: string,
    otherId: string,
): Promise<{own: Relation; theirs: Relation}> {
    const friendships = await manager.findBy(Friendship, between(userId, [otherId]));
    return {
        own: relationsSeenBy(userId, friendships).get(otherId) ?? 'none',
        theirs: relationsSeenBy(otherId, friendships).get(userId) ?? 'none',
    };
}

async function accept(manager: EntityManager, addresseeId: string, requesterId: string): Promise<void> {
    await manager.update(Friendship, {requesterId, addresseeId}, {status: 'accepted'});
    await manager.delete(Friendship, {requesterId: addresseeId, addresseeId: requesterId});
}

function announce({connections}: Context, {afterCommit}: Transaction, userIds: string[]): void {
    afterCommit(() => connections.tell(userIds, {type: 'friends.changed'}));
}

export function requestFriend(context: Context, userId: string, otherId: string): Promise<Relation> {
    return transact(context.db, async transaction => {
        const {manager} = transaction;
        const {user, other} = await lockPair(manager, userId, otherId);
        requireName(user);
        if (other.suspendedAt) {
            throw noSuchPerson();
        }
        if (await manager.existsBy(Block, {blockerId: userId, blockedId: otherId})) {
            throw new Refusal('forbidden', 'You blocked this person. Unblock them in Settings first.');
        }
        const {own, theirs} = await readViews(manager, userId, otherId);
        if (own === 'friend' || own === 'outgoing') {
            return own;
        }
        await requireRoom(manager, userId);
        if (theirs === 'outgoing') {
            await accept(manager, userId, otherId);
            announce(context, transaction, [userId, otherId]);
            return 'friend';
        }

        // A request to someone who has declined or blocked the requester looks sent, and reaches nobody.
        const request = {requesterId: userId, addresseeId: otherId};
        const isUnwanted =
            (await manager.existsBy(Friendship, {...request, status: 'declined'})) ||
            (await manager.existsBy(Block, {blockerId: otherId, blockedId: userId}));
        await manager.upsert(
            Friendship,
            {...request, status: isUnwanted ? 'declined' : 'pending', withdrawn: false, createdAt: context.clock.now()},
            ['requesterId', 'addresseeId'],
        );
        announce(context, transaction, isUnwanted ? [userId] : [userId, otherId]);
        return 'outgoing';
    });
}

export function answerFriendRequest(
    context: Context,
    userId: string,
    requesterId: string,
    status: 'accepted' | 'declined',
): Promise<void> {
    return transact(context.db, async transaction => {
        const {manager} = transaction;
        const {other} = await lockPair(manager, userId, requesterId);
        const request = await manager.findOneBy(Friendship, {requesterId, addresseeId: userId});
        if (request?.status === status) {
            return;
        }
        if (request?.status !== 'pending' || other.suspendedAt) {
            throw new Refusal('not_found', 'This request is no longer waiting. Send one yourself if you like.');
        }
        if (status === 'accepted') {
            await requireRoom(manager, userId);
            await accept(manager, userId, requesterId);
            announce(context, transaction, [userId, requesterId]);
        } else {
            await manager.update(Friendship, request.id, {status});
            announce(context, transaction, [userId]);
        }
    });
}

/** Ends a friendship, takes back the user's request or declines the other's, for a pair that is locked. */
export async function partWith(
    context: Context,
    transaction: Transaction,
    userId: string,
    otherId: string,
): Promise<void> {
    const {manager} = transaction;
    const {theirs} = await readViews(manager, userId, otherId);
    const sent = {requesterId: userId, addresseeId: otherId};
    const received = {requesterId: otherId, addresseeId: userId};
    await manager.delete(Friendship, [
        {...sent, status: Not('declined')},
        {...received, status: 'accepted'},
    ]);
    await manager.update(Friendship, sent, {withdrawn: true});
    await manager.update(Friendship, received, {status: 'declined'});
    await withdrawInvitations(context, transaction, [
        {inviterId: userId, inviteeId: otherId},
        {inviterId: otherId, inviteeId: userId},
    ]);
    const otherSeesIt = theirs === 'friend' || theirs === 'incoming';
    announce(context, transaction, otherSeesIt ? [userId, otherId] : [userId]);
}

export function removeFriend(context: Context, userId: string, otherId: string): Promise<void> {
    return transact(context.db, async transaction => {
        await lockPair(transaction.manager, userId, otherId);
        await partWith(context, transaction, userId, otherId);
    });
}
