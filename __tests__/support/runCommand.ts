import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {testEnvironment} from './testEnvironment';

const ROOT = path.join(__dirname, '../..');

/** Starts one of the server's commands in a process of its own. `output` grows while it runs. */
export function startCommand(args, environment) {
    const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts', ...args], {
        cwd: ROOT,
        env: {...process.env, TSX_TSCONFIG_PATH: 'server/tsconfig.json', ...testEnvironment, ...environment},
    });
    const output = {stdout: '', stderr: ''};
    for (const stream of Object.keys(output)) {
        child[stream].setEncoding('utf8').on('data', text => (output[stream] += text));
    }
    return {child, output, finished: once(child, 'close').then(([status]) => ({status, ...output}))};
}

export const runCommand = (args, environment) => startCommand(args, environment).finished;
