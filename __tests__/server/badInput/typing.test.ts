import {randomUUID} from 'node:crypto';
import {limits} from '@noshnod/contract';
import times from 'lodash/times';
import {attempt} from '../../support/attempt';
import Scene, {stageForFile} from '../../support/Scene';
import {soundInput} from '../../support/soundInput';

const server = stageForFile();
let scene;

beforeAll(async () => {
    scene = await Scene.build(server);
});

const UNSTORABLE = 'This holds a character that cannot be saved. Type it again.';

test.each([
    ['register', 'Enter an email address like name@example.com.', {email: 'ada@example,com'}],
    ['register', 'Use at most 254 characters.', {email: `${'İ'.repeat(200)}@example.com`}],
    ['login', 'Use at least 8 characters.', {password: 'horse'}],
    ['resetPassword', 'Enter the code that you were sent.', {code: ''}],
    ['updateMe', 'Enter your name.', {displayName: ' '}],
    ['setPhoto', 'That file cannot be read as a photo. Choose a JPEG, PNG, WebP or GIF.', {base64: btoa('%PDF-1.7')}],
    ['searchUsers', UNSTORABLE, {q: 'a\0'}],
    ['report', 'Say what is wrong.', {reason: '\n'}],
    ['createGroup', 'Use at most 40 characters.', {name: '🍕'.repeat(41)}],
    ['joinGroup', 'A code has 6 letters and digits. Check it, or paste the whole invitation.', {code: 'ABC'}],
    [
        'inviteFriends',
        'Pick at most 20 people at a time.',
        {userIds: times(limits.groupMembers + 1, () => randomUUID())},
    ],
    ['searchAreas', 'Use at most 200 characters.', {q: 'a'.repeat(201)}],
    ['startSession', 'Use at most 140 characters.', {note: 'a'.repeat(141)}],
    ['chat.send', UNSTORABLE, {text: 'Half a pizza: \ud83c'}],
])('a slip in the app reads as a plain sentence: %s says "%s"', async (name, message, change) => {
    const input = {...(await soundInput(name, scene, scene.host)), ...change};
    expect((await attempt(server, name, input, scene.host)).problems).toEqual([{code: 'invalid_input', message}]);
});

test.each(['👩‍👩‍👧 🍕 e\u0301', 'مرحبا \u200fשלום', '100% a_b \\ $1 :id', `O'Neil "x"; --`, '<b>&amp;</b> {"a",NULL}'])(
    '%s is kept as typed in a name, a note, a filter and a message',
    async text => {
        const {group, host, owner} = scene;
        await host.call('updateMe', {displayName: text});
        await owner.call('renameGroup', {groupId: group.id, name: text});
        await scene.restart({note: text, areaLabel: text, cuisines: [text]});
        await scene.connect('host');
        await scene.host.say(text);

        expect(await owner.socket.subscribe(scene.sessionId)).toMatchObject({
            session: {groupName: text, note: text, areaLabel: text, cuisines: [text]},
            people: expect.arrayContaining([{id: host.id, displayName: text, photoUrl: null}]),
            messages: [{text}],
        });
        expect((await owner.call('searchUsers', {q: text})).users).toMatchObject([{id: host.id}]);
    },
);
