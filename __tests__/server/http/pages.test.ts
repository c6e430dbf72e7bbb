import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {formGroup, serverForFile} from '../../support/testServer';

const FINGERPRINT = Array(32).fill('AB').join(':');
const ASSOCIATION_FILES = ['/.well-known/apple-app-site-association', '/.well-known/assetlinks.json'];

const textAt = async (server, path) => (await fetch(server.url + path)).text();

describe('without optional settings', () => {
    const server = serverForFile();

    test('an invitation’s page shows the code, and does not even tell whether its group exists', async () => {
        const {inviteCode} = await formGroup(await server.signUp());
        const page = await textAt(server, `/join/${inviteCode.toLowerCase()}`);
        expect(page).toContain(`<a class="button" href="noshnod://join/${inviteCode}">Open in Noshnod</a>`);
        expect(page.replaceAll(inviteCode, 'ZZZZZZ')).toBe(await textAt(server, '/join/ZZZZZZ'));
    });

    test('a session’s page opens the app', async () => {
        const id = randomUUID();
        expect(await textAt(server, `/open/${id}`)).toContain(`href="noshnod://open/${id}"`);
    });

    test('a broken link says so, and shows nothing of itself', async () => {
        const response = await fetch(`${server.url}/join/%3Cscript%3E`);
        const page = await response.text();
        expect([response.status, page.includes('This link is incomplete'), page.includes('script')]).toEqual([
            404,
            true,
            false,
        ]);
    });

    test('pages pass their address to nobody, and no reply is cached', async () => {
        const {headers} = await fetch(`${server.url}/join/ZZZZZZ`);
        expect(Object.fromEntries(headers)).toMatchObject({
            'referrer-policy': 'no-referrer',
            'x-robots-tag': 'noindex',
            'cache-control': 'no-store',
        });
    });

    test('no provider, contact or association file is offered', async () => {
        expect(await server.call('getConfig')).toEqual({providers: [], supportContact: null});
        for (const path of ASSOCIATION_FILES) {
            expect((await fetch(server.url + path)).status).toBe(404);
        }
    });
});

describe('with them', () => {
    const server = serverForFile({
        environment: {
            OPERATOR_NAME: 'Nosh & Co',
            SUPPORT_CONTACT: 'Help <help@example.com>',
            IOS_APP_IDS: 'ABCDE12345.app.noshnod',
            ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
        },
    });

    test.each(['/privacy', '/terms'])('%s names the operator, as text', async path => {
        expect(await textAt(server, path)).toMatch(/Nosh &amp; Co.*Help &lt;help@example.com&gt;/);
    });

    test('both platforms’ association files are served', async () => {
        const [apple, android] = await Promise.all(
            ASSOCIATION_FILES.map(async path => JSON.parse(await textAt(server, path))),
        );
        expect(apple.applinks.details).toEqual([
            {appIDs: ['ABCDE12345.app.noshnod'], components: [{'/': '/join/*'}, {'/': '/open/*'}]},
        ]);
        expect(android).toEqual([
            {
                relation: ['delegate_permission/common.handle_all_urls'],
                target: {
                    namespace: 'android_app',
                    package_name: 'app.noshnod',
                    sha256_cert_fingerprints: [FINGERPRINT],
                },
            },
        ]);
    });
});

test('the pages’ logo, which is deployed without the app, is the app’s', () => {
    const read = path => readFileSync(require.resolve(`../../../${path}`), 'utf8');
    expect(read('server/data/logo.svg')).toBe(read('assets/svg/logo.svg'));
});
