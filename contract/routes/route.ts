import {z} from 'zod';

export interface Route {
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    path: string;
    /** Needs no access token. */
    isPublic?: true;
    /** The path's parameters, together with the query (GET and DELETE) or the JSON body (the others). */
    input: z.ZodObject;
    reply: z.ZodObject;
}

export type RouteTable = Record<string, Route>;

export const nothing = z.object({});

export function takesBody(route: Route): boolean {
    return route.method !== 'GET' && route.method !== 'DELETE';
}

/** Spreads one flat input over a route's path, and its query or body. */
export function buildRequest(route: Route, input: object): {target: string; body?: string} {
    const fields: Record<string, unknown> = {...input};
    const path = route.path.replace(/:(\w+)/g, (_, name: string) => {
        const value = encodeURIComponent(String(fields[name]));
        delete fields[name];
        return value;
    });
    if (takesBody(route)) {
        return {target: path, body: JSON.stringify(fields)};
    }
    const query = Object.entries(fields)
        .flatMap(([name, value]) => [value ?? []].flat().map(item => `${name}=${encodeURIComponent(String(item))}`))
        .join('&');
    return {target: query ? `${path}?${query}` : path};
}
