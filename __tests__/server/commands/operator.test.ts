import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {closeCodes} from '@noshnod/contract';
import User from '../../../server/src/entities/User';
import {findAccount} from '../../../server/src/services/accounts/findAccount';
import {befriend, expectRefusal, givePhoto, idsOf, signInAgain, signUpAll} from '../../support/people';
import {runCommand} from '../../support/runCommand';
import {serverForFile} from '../../support/testServer';
import {openSession} from '../../support/testSession';

jest.setTimeout(90_000);

const server = serverForFile();
const run = (...args) => runCommand(args, {DATABASE_URL: server.database.url});
const addSocialAccount = email => server.db.manager.save(User, {email, authSubject: email, createdAt: new Date()});

test('suspending closes sockets, refuses sign-in and leaves groups, until it is lifted', async () => {
    const [ada, ben] = (await openSession(server)).members;
    await befriend(ada, ben);

    expect(await run('suspend', ada.email.toUpperCase())).toMatchObject({status: 0, stderr: ''});
    expect(await ada.socket.closed).toBe(closeCodes.unauthorized);
    await ben.socket.event({type: 'roster.changed', hostId: ben.id});
    for (const attempt of [() => ada.call('getMe'), () => ada.refresh(), () => signInAgain(server, ada)]) {
        await expectRefusal(attempt(), 'suspended');
    }
    await expectRefusal(server.call('login', {email: ada.email, password: 'wrong horse'}), 'invalid_credentials');
    expect(idsOf((await ben.call('listGroups')).groups[0].members)).toEqual([ben.id]);
    expect((await ben.call('listFriends')).friends).toEqual([]);
    expect(await ben.call('searchUsers', {q: ada.email})).toEqual({users: []});

    expect((await run('unsuspend', ada.id)).stdout).toContain('can sign in again');
    expect(idsOf((await (await signInAgain(server, ada)).call('listFriends')).friends)).toEqual([ben.id]);
});

test('reports are listed with their photos, cannot drive the terminal, and can be closed', async () => {
    const [ada, ben] = await signUpAll(server, 'Ada', 'Ben\u001b[2J\u009b\u202e');
    await givePhoto(ben);
    await ada.call('report', {userId: ben.id, reason: 'Rude 🍕\nAbout    someone else'});
    const folder = mkdtempSync(path.join(tmpdir(), 'noshnod-reports-'));
    const {stdout} = await run('reports', '--photos', folder);
    const photos = readdirSync(folder);
    rmSync(folder, {recursive: true});

    expect(stdout).toContain(`About    ${ben.id}\nName     "Ben\\u001b[2J\\u009b\\u202e"\n`);
    expect(stdout).toContain('Reason   "Rude 🍕\\nAbout    someone else"\n');
    const [, id] = /^Report +(.+)/.exec(stdout);
    expect(photos).toEqual([`${id}.jpg`]);

    await run('close-report', id);
    expect(await server.db.query('SELECT FROM reports')).toEqual([]);
});

test('a reset code comes with the one email to send it to, and works', async () => {
    const ada = await server.signUp();
    const {stdout} = await run('reset-code', ada.id);
    expect(stdout).toContain(`Send it only to the account’s own email, "${ada.email}"`);
    const [, code] = /^Code: (.+)/.exec(stdout);
    expect((await server.call('resetPassword', {email: ada.email, code, password: 'battery staple'})).user.id).toBe(
        ada.id,
    );
});

test('a social-only account gets no reset code, in one sentence', async () => {
    await addSocialAccount('social@example.com');
    expect(await run('reset-code', 'social@example.com')).toEqual({
        status: 1,
        stdout: '',
        stderr: 'That account has no password: its owner signs in through their provider.\n',
    });
});

test('a command never guesses which account is meant', async () => {
    const ada = await server.signUp();
    const namesake = await addSocialAccount(ada.email);
    await expect(findAccount(server.context, ada.email)).rejects.toThrow(`${namesake.id} (social sign-in)`);
    await expect(findAccount(server.context, 'nobody@example.com')).rejects.toThrow('No account has that email');
    await expect(findAccount(server.context, 'Ada')).rejects.toThrow('by its id or its email');
});
