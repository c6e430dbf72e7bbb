import {befriend, signUpAll} from '../../support/people';
import {serverForFile} from '../../support/testServer';

const server = serverForFile();
let viewer;

const search = async q => (await viewer.call('searchUsers', {q})).users;

beforeAll(async () => {
    viewer = await server.signUp('Ann Viewer');
    const crowd = Array.from({length: 30}, (_, index) => `Sam ${index}`);
    await server.db.query('INSERT INTO users ("displayName", "createdAt") SELECT unnest($1::text[]), now()', [
        [
            'Joanne',
            'Anna',
            'Ann',
            'José',
            'Wei Li',
            '100% Kim',
            'a_b',
            'axb',
            'c\\d',
            '🍕 fan',
            'ليلى',
            ...crowd,
            'Sam',
        ],
    ]);
});

test.each([
    ['ANN', ['Ann', 'Anna', 'Joanne']],
    ['jose', ['José']],
    ['JOSÉ', ['José']],
    ['li', ['Wei Li']],
    ['100%', ['100% Kim']],
    ['%', []],
    ['％', []],
    ['a_', ['a_b']],
    ['c\\', ['c\\d']],
    ['🍕', ['🍕 fan']],
    ['ليلى', ['ليلى']],
    [`' OR 1=1 --`, []],
])('%s finds %j, and never the searcher', async (q, names) => {
    expect((await search(q)).map(({displayName}) => displayName)).toEqual(names);
});

test('a search gives at most 20 people, the exact name first', async () => {
    const found = await search('sam');
    expect([found.length, found[0].displayName]).toEqual([20, 'Sam']);
});

test('an email must be exact, finds only its owner, and is never returned', async () => {
    const owner = server.toAccount(
        await server.call('register', {email: 'zoe@example.com', password: 'correct horse'}),
    );
    await owner.call('updateMe', {displayName: 'Z'});
    expect(await search('zoe@example')).toEqual([]);
    await server.signUp('zoe@example.com');
    expect(await search(' Zoe@Example.com')).toEqual([
        {id: owner.id, displayName: 'Z', photoUrl: null, relation: 'none'},
    ]);
});

test('each result says how the person stands with the searcher', async () => {
    const [friend, asked, asking] = await signUpAll(server, 'Pat 1', 'Pat 2', 'Pat 3', 'Pat 4');
    await befriend(viewer, friend);
    await viewer.call('requestFriend', {userId: asked.id});
    await asking.call('requestFriend', {userId: viewer.id});
    expect((await search('pat')).map(({relation}) => relation)).toEqual(['friend', 'outgoing', 'incoming', 'none']);
});
