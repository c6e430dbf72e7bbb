import {spawn} from 'node:child_process';
import {once} from 'node:events';
import freePort from '../../dev/server/freePort';
import {expect, test as base} from '../browser/support';
import loadServerSide from '../browser/support/loadServerSide';

/** Runs `npm run dev` in a process group of its own, as a terminal does. */
function startCommand(environment) {
    const child = spawn('npm', ['run', '--silent', 'dev'], {detached: true, env: {...process.env, ...environment}});
    const run = {
        output: '',
        isRunning: true,
        // The pipes close only when every process that shares them has ended.
        ended: once(child, 'close').then(([code]) => {
            run.isRunning = false;
            return code;
        }),
        async address() {
            await expect.poll(() => run.output, {timeout: 100_000}).toContain('Press Ctrl-C');
            return new URL(/http:\S+/.exec(run.output)[0]);
        },
        pressCtrlC() {
            process.kill(-child.pid, 'SIGINT');
            return run.ended;
        },
    };
    [child.stdout, child.stderr].forEach(stream => stream.on('data', text => (run.output += text)));
    return run;
}

const test = base.extend({
    runDev: async ({}, provide) => {
        // Dropped at once, so that the command has to create it.
        const database = await loadServerSide().createThrowawayDatabase();
        await database.drop();
        const runs = [];
        await provide(environment => {
            runs.push(startCommand({DATABASE_URL: database.url, HOST: '', PORT: '0', ...environment}));
            return runs.at(-1);
        });
        await Promise.all(runs.filter(run => run.isRunning).map(run => run.pressCtrlC()));
        await database.drop();
    },
});

test('npm run dev starts from nothing, stops on Ctrl-C, and keeps a sign-in for its next run', async ({
    runDev,
    page,
}) => {
    test.slow();
    const phone = page.frameLocator('[title="Phone 1"]');
    const first = runDev();
    const {href, port} = await first.address();
    await page.goto(href);
    await page.getByRole('region', {name: 'Phone 1'}).getByRole('button', {name: 'Sign in as Ada'}).click();
    await expect(phone.getByRole('tab', {name: 'Home'})).toBeVisible();

    await first.pressCtrlC();
    await expect(fetch(href)).rejects.toThrow();

    await runDev({PORT: port}).address();
    await Promise.all([page.waitForResponse(reply => reply.url().endsWith('/groups') && reply.ok()), page.reload()]);
    await expect(phone.getByRole('tab', {name: 'Home'})).toBeVisible();
});

test('a taken port gets one sentence', async ({runDev, server}) => {
    const {port} = new URL(server.url);
    const run = runDev({PORT: port});
    expect(await run.ended).toBe(1);
    expect(run.output).toBe(`Port ${port} is taken: stop what is using it, or set PORT to another.\n`);
});

test('a missing PostgreSQL server gets one sentence', async ({runDev}) => {
    const run = runDev({DATABASE_URL: `postgres://127.0.0.1:${await freePort(0, '127.0.0.1')}/noshnod`});
    expect(await run.ended).toBe(1);
    expect(run.output).toMatch(/^Cannot use PostgreSQL .* set DATABASE_URL .*\n$/);
});
