import {timings, type RouteInput, type SessionSetup, type Snapshot} from '@noshnod/contract';
import Session from '../../entities/Session';
import {toSessionState} from '../../factories/session/stateFromRows';
import {requireRedealable} from '../../rules/session/lifecycle';
import {transact, type Transaction} from '../../utils/database/transact';
import Refusal from '../../utils/Refusal';
import {lockGroup} from '../access';
import type {Context} from '../Context';
import {dealDeck, type Deck} from '../places/dealDeck';
import {findActiveSessionId} from './findActiveSessionId';
import {findEntrants} from './findEntrants';
import {takeSnapshot} from './takeSnapshot';

type StoredSetup = Pick<Session, keyof SessionSetup | 'authorId' | 'erasesAtEnd' | 'timeZone' | 'coverageGap'>;

function toStoredSetup(setup: SessionSetup, authorId: string, {timeZone, coverageGap}: Deck): StoredSetup {
    const openAt = setup.openAt ? new Date(setup.openAt) : null;
    return {
        ...setup,
        openAt,
        openNow: setup.openNow && !openAt,
        note: setup.note || null,
        authorId,
        erasesAtEnd: false,
        timeZone,
        coverageGap,
    };
}

async function makeWay(
    {writer}: Context,
    transaction: Transaction,
    userId: string,
    groupId: string,
    replaces?: string,
): Promise<void> {
    const activeId = await findActiveSessionId(transaction.manager, groupId);
    if (!activeId) {
        return;
    }
    const {status} = await writer.submitWithin(transaction, await writer.lock(transaction, activeId), {
        userId,
        command: {type: activeId === replaces ? 'replace' : 'tick'},
    });
    if (status === 'active') {
        throw new Refusal('session_active', 'This group already has an active session. Join it, or end it first.');
    }
}

export async function startSession(
    context: Context,
    userId: string,
    {groupId, replaces, ...setup}: RouteInput<'startSession'>,
): Promise<Snapshot> {
    const {db, clock, writer} = context;
    const deck = await dealDeck(context, groupId, setup);
    const candidateIds = deck.restaurants.map(({id}) => id);
    const started = await transact(db, async transaction => {
        const {manager} = transaction;
        await lockGroup(manager, groupId, userId);
        await makeWay(context, transaction, userId, groupId, replaces);
        const now = clock.now();
        const session = manager.create(Session, {
            ...toStoredSetup(setup, userId, deck),
            groupId,
            hostId: userId,
            status: 'setup',
            startedAt: now,
            hostActiveAt: now,
            endsAt: new Date(now.getTime() + timings.sessionIdleMs),
        });
        // This also fills in the columns' defaults.
        await manager.insert(Session, session);
        const entrants = await findEntrants(manager, groupId, candidateIds);
        return writer.submitWithin(transaction, toSessionState(session), {
            userId,
            command: {type: 'start', candidateIds, entrants},
        });
    });
    return takeSnapshot(context, started, userId, deck.restaurants);
}

/** Deals again for a session whose deck came out empty. */
export async function editSession(
    context: Context,
    userId: string,
    {sessionId, ...setup}: RouteInput<'editSession'>,
): Promise<Snapshot> {
    const {db, sessions, writer} = context;
    const state = await sessions.read(sessionId);
    requireRedealable(state, userId);
    const deck = await dealDeck(context, state.groupId, setup);
    const candidateIds = deck.restaurants.map(({id}) => id);
    const edited = await transact(db, async transaction => {
        const {manager} = transaction;
        await lockGroup(manager, state.groupId, userId);
        await manager.update(Session, sessionId, toStoredSetup(setup, userId, deck));
        const entrants = await findEntrants(manager, state.groupId, candidateIds);
        return writer.submitWithin(transaction, await writer.lock(transaction, sessionId), {
            userId,
            command: {type: 'redeal', candidateIds, entrants, favoritesFirst: setup.favoritesFirst},
        });
    });
    return takeSnapshot(context, edited, userId, deck.restaurants);
}
