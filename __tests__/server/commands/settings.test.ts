import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {readSettings, settingsSchema} from '../../../server/src/utils/settings';

const required = {DATABASE_URL: 'postgres://noshnod@localhost/noshnod', JWT_SECRET: randomBytes(32).toString('hex')};
const read = path => readFileSync(require.resolve(`../../../${path}`), 'utf8');

test('the server needs a database and a secret, and nothing else', () => {
    expect(() => readSettings({})).toThrow(/^DATABASE_URL must .*\nJWT_SECRET must .*$/);
    expect(readSettings(required)).toMatchObject({PORT: 3000, PROXY_HOPS: 0, OPENID_PROVIDERS: []});
});

test.each(['', 'secret', 'a'.repeat(64), 'password1234'.repeat(3), 'please-change-me-before-production!'])(
    'the weak secret %j is refused, with a way to make a good one',
    JWT_SECRET => {
        expect(() => readSettings({...required, JWT_SECRET})).toThrow('openssl rand');
    },
);

test.each([
    ['DATABASE_URL', 'mysql://localhost/noshnod'],
    ['PORT', 'eighty'],
    ['PROXY_HOPS', 'true'],
    ['CODE_MISSES', '0'],
    ['IOS_APP_IDS', 'app.noshnod'],
    ['OPENID_PROVIDERS', '[{'],
    ['OPENID_PROVIDERS', '[{"id": "a", "name": "A", "issuer": "id.example.com", "clientId": "a"}]'],
    ['OPENID_PROVIDERS', '[{"id": "a", "name": "A", "issuer": "http://id.example.com", "clientId": "a"}]'],
])('%s=%s is refused by name', (name, value) => {
    expect(() => readSettings({...required, [name]: value})).toThrow(new RegExp(`^${name}\\S* must `));
});

test('.env.dist holds every setting at its default, and the manual describes each', () => {
    const names = Object.keys(settingsSchema.shape);
    const template = parseEnv(read('server/.env.dist'));
    expect(Object.keys(template).sort()).toEqual(names.sort());
    expect(readSettings({...template, ...required})).toEqual(readSettings(required));
    expect(names.filter(name => !read('doc/server.md').includes(`| \`${name}\``))).toEqual([]);
});
