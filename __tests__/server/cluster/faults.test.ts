import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

const OPERATIONS = 2000;

test('a short run with every kind of fault loses nothing, repeats nothing and leaves no phone stale', async () => {
    const run = promisify(execFile)('npm', ['run', '--silent', 'bench', '--', 'faults', String(OPERATIONS)]);
    const {stdout} = await run.catch(error => Promise.reject(new Error(error.message + error.stdout)));
    const {operations, ...damage} = JSON.parse(stdout.trim().split('\n').at(-1));
    expect(operations).toBeGreaterThanOrEqual(OPERATIONS);
    expect(damage).toEqual({crashes: 0, lost: 0, duplicated: 0, reordered: 0, wrongMatches: 0, stalePhones: 0});
}, 360_000);
