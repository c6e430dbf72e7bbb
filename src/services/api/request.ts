import {
    buildRequest,
    errorReplySchema,
    routes,
    type RouteName,
    type RouteReply,
    type RouteRequest,
} from '@noshnod/contract';
import type {Device} from '../../definitions/Device';
import {parseJson} from '../parseJson';
import ApiError from './ApiError';

export const TIMEOUT_MS = 15_000;

export type Api = <Name extends RouteName>(name: Name, input: RouteRequest<Name>) => Promise<RouteReply<Name>>;

async function exchange(
    device: Device,
    name: RouteName,
    input: object,
    accessToken?: string,
): Promise<{status: number; reply: unknown}> {
    const route = routes[name];
    const {target, body} = buildRequest(route, input);
    const headers = {
        ...(body && {'Content-Type': 'application/json'}),
        ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
    };
    // React Native has no AbortSignal.timeout.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
    try {
        const response = await device.http(device.settings.serverUrl + target, {
            method: route.method,
            headers,
            body,
            signal: deadline.signal,
        });
        return {status: response.status, reply: parseJson(await response.text())};
    } catch {
        throw deadline.signal.aborted
            ? new ApiError('timeout', 'Noshnod is taking too long to answer. Try again.')
            : new ApiError('offline', "Can't reach Noshnod. Check your connection and try again.");
    } finally {
        clearTimeout(timer);
    }
}

export async function request<Name extends RouteName>(
    device: Device,
    name: Name,
    input: RouteRequest<Name>,
    accessToken?: string,
): Promise<RouteReply<Name>> {
    const {status, reply} = await exchange(device, name, input, accessToken);
    if (status < 300 && reply) {
        return reply as RouteReply<Name>;
    }
    // Anything but our own error came from a proxy or a captive portal, whatever its status says.
    const problem = errorReplySchema.safeParse(reply).data?.error;
    throw problem
        ? new ApiError(problem.code, problem.message)
        : new ApiError('unavailable', "Noshnod isn't available right now. Try again in a moment.");
}
