import {insertRestaurants} from '../../support/restaurants';
import {callRoute, formGroup, serverForFile, startTestServer} from '../../support/testServer';
import {enter, openSession, SETUP} from '../../support/testSession';
import {waitFor} from '../../support/waitFor';

let other;
afterAll(() => other.stop());
const server = serverForFile();
beforeAll(async () => {
    await insertRestaurants(server.db, 15);
    other = await startTestServer({beside: server});
});

const storedCount = async (table, sessionId) =>
    (await server.db.query(`SELECT * FROM ${table} WHERE "sessionId" = $1`, [sessionId])).length;

/** What a member has pieced together from events must be what a fresh snapshot says. */
async function expectInStep(member, sessionId) {
    const fresh = (await enter(server, member, sessionId)).socket.state;
    await waitFor(() => expect({...member.socket.state, version: fresh.version}).toEqual(fresh));
    return fresh;
}

describe.each([
    ['one server', () => [server]],
    ['two servers', () => [server, other]],
])('on %s', (_, servers) => {
    test('the last two likes together make one match', async () => {
        const {members, cards, sessionId} = await openSession(servers());
        for (const card of cards) {
            await Promise.all(members.map(member => member.like(card)));
        }
        for (const member of members) {
            await expectInStep(member, sessionId);
            expect(member.socket.events.filter(({type}) => type === 'match.created')).toHaveLength(cards.length);
        }
        expect(await storedCount('matches', sessionId)).toBe(cards.length);
    });

    test('an undo against the matching like leaves no match', async () => {
        const {
            members: [ada, ben],
            cards,
            sessionId,
        } = await openSession(servers());
        for (const card of cards) {
            const like = await ada.like(card);
            await Promise.all([ben.like(card), ada.undo(like)]);
        }
        expect((await expectInStep(ada, sessionId)).matches).toEqual([]);
        expect((await expectInStep(ben, sessionId)).matches).toEqual([]);
        expect(await storedCount('matches', sessionId)).toBe(0);
    });

    test('of two Starts one wins', async () => {
        const members = [await server.signUp('Ada'), await server.signUp('Ben')];
        const {id: groupId} = await formGroup(...members);
        const starts = await Promise.allSettled(
            members.map((member, index) =>
                callRoute(servers().at(-index).url, 'startSession', {groupId, ...SETUP}, member.accessToken),
            ),
        );
        expect(starts.map(start => start.reason?.code ?? 'started').sort()).toEqual(['session_active', 'started']);
        expect(await server.db.query('SELECT status FROM sessions WHERE "groupId" = $1', [groupId])).toEqual([
            {status: 'active'},
        ]);
    });

    test.each([
        ['an ending', 'session_ended', (ada, _ben, _group) => ada.steer('endSession')],
        ['a removal', 'not_found', (ada, ben, group) => ada.call('removeMember', {groupId: group.id, userId: ben.id})],
    ])('%s against swipes stores those before it and refuses the rest', async (_name, code, interrupt) => {
        const {
            members: [ada, ben],
            cards,
            sessionId,
            group,
        } = await openSession(servers());
        const outcomes = [(await ben.like(cards[0])).status];
        const interruption = interrupt(ada, ben, group);
        for (const card of cards.slice(1)) {
            await (card === cards.at(-1) && interruption);
            const answer = await ben.like(card);
            outcomes.push(answer.error?.code ?? answer.status);
        }
        const stored = await storedCount('swipes', sessionId);
        expect(stored).toBeLessThan(cards.length);
        expect(outcomes).toEqual(cards.map((_card, index) => (index < stored ? 'accepted' : code)));
        await expectInStep(ada, sessionId);
    });

    test('one account on two phones keeps one swipe per card', async () => {
        const {
            members: [phone],
            cards,
            sessionId,
        } = await openSession(servers());
        const tablet = await enter(servers().at(-1), phone, sessionId);
        const answers = await Promise.all(
            cards.flatMap((card, index) => [phone.like(card), tablet.pass(cards.at(-index - 1))]),
        );
        expect(answers.filter(({status}) => status === 'accepted')).toHaveLength(cards.length);
        expect((await expectInStep(phone, sessionId)).swipes).toHaveLength(cards.length);
        await expectInStep(tablet, sessionId);
    });
});
