import {timings} from '@noshnod/contract';
import {sweepSessions} from '../../../server/src/services/sessions/sweepSessions';
import {openSession} from '../../support/testSession';
import {near, setUpCluster, storedTexts} from './support';

setUpCluster();

/** Makes the database fail with this SQLSTATE on the writes that `when` describes. */
const failWith = (state, when) =>
    near.db.query(`
        DROP FUNCTION IF EXISTS fail CASCADE;
        CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE SQLSTATE '${state}'; END $$;
        CREATE TRIGGER fail BEFORE ${when} EXECUTE FUNCTION fail()`);

/** Orders that are given in one turn of the event loop share a commit. */
const say = ({sessionId, members}, text) =>
    near.context.writer
        .submit(sessionId, {userId: members[0].id, command: {type: 'chat.send', sessionId, clientId: text, text}})
        .then(
            () => 'accepted',
            error => (error.problem ? 'refused' : 'to be sent again'),
        );

const ON_BAD_MESSAGE = `INSERT ON messages FOR EACH ROW WHEN (NEW.text = 'bad')`;

test.each([
    ['breaks a constraint', '23514'],
    ['is turned down by a trigger', 'P0001'],
])('an operation that %s is refused, and the others in its commit are stored', async (_, state) => {
    const [lunch, dinner] = [await openSession(near, 1), await openSession(near, 1)];
    await failWith(state, ON_BAD_MESSAGE);
    const outcomes = await Promise.all([
        say(lunch, 'before'),
        say(lunch, 'bad'),
        say(lunch, 'after'),
        say(dinner, 'apart'),
    ]);
    expect(outcomes).toEqual(['accepted', 'refused', 'accepted', 'accepted']);
    expect(await storedTexts(lunch.sessionId)).toEqual(['before', 'after']);
    expect(await storedTexts(dinner.sessionId)).toEqual(['apart']);
});

test('a failure that an operator could mend refuses nothing, and spares the other sessions', async () => {
    const [lunch, dinner] = [await openSession(near, 1), await openSession(near, 1)];
    await failWith('42501', ON_BAD_MESSAGE);
    const outcomes = await Promise.all([say(lunch, 'bad'), say(lunch, 'after'), say(dinner, 'apart')]);
    expect(outcomes).toEqual(['to be sent again', 'to be sent again', 'accepted']);
    expect(await storedTexts(lunch.sessionId)).toEqual([]);
});

test('a session that cannot be ended does not keep the others from expiring', async () => {
    const [stuck] = [await openSession(near, 1), await openSession(near, 1)];
    await failWith('P0001', `UPDATE ON sessions FOR EACH ROW WHEN (NEW.id = '${stuck.sessionId}')`);
    near.clock.advance(timings.sessionIdleMs);
    await sweepSessions(near.context);
    expect(await near.db.query(`SELECT id FROM sessions WHERE status = 'active'`)).toEqual([{id: stuck.sessionId}]);
});
