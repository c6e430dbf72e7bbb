import {fork} from 'node:child_process';
import {once} from 'node:events';
import {buildRequest, routes} from '@noshnod/contract';

export async function startChildServer() {
    const child = fork(require.resolve('./serverProcess'), {
        execArgv: ['--import', 'tsx'],
        env: {...process.env, TSX_TSCONFIG_PATH: 'server/tsconfig.json'},
    });
    const exited = once(child, 'exit');
    const [started] = await Promise.race([once(child, 'message'), exited]);
    expect(started).toHaveProperty('url');

    return {
        ...started,
        async call(name, input, accessToken?) {
            const {target, body} = buildRequest(routes[name], input);
            const headers = {'content-type': 'application/json', authorization: `Bearer ${accessToken}`};
            const reply = await (
                await fetch(started.url + target, {method: routes[name].method, headers, body})
            ).json();
            expect(reply.error).toBeUndefined();
            return reply;
        },
        async stop() {
            child.disconnect();
            await exited;
        },
    };
}
