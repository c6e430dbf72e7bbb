import {idSchema} from './fields';
import {readInviteCode} from './inviteCodes';

export const APP_SCHEME = 'noshnod';

export type AppLink = {kind: 'join'; code: string} | {kind: 'session'; sessionId: string};

function pathOf(link: AppLink): string {
    return link.kind === 'join' ? `join/${link.code}` : `open/${link.sessionId}`;
}

/** The link that people share. It opens the app where it is installed, and a small page elsewhere. */
export function webLink(serverUrl: string, link: AppLink): string {
    return `${serverUrl}/${pathOf(link)}`;
}

export function schemeLink(link: AppLink): string {
    return `${APP_SCHEME}://${pathOf(link)}`;
}

/** Reads either form of a link. Any other address, such as a sign-in redirect, gives null. */
export function readLink(url: string): AppLink | null {
    const [, kind, value = ''] = /\/(join|open)\/([\w-]+)\/?(?:[?#]|$)/.exec(url) ?? [];
    if (kind === 'join') {
        const code = readInviteCode(value);
        return code ? {kind: 'join', code} : null;
    }
    const sessionId = idSchema.safeParse(value).data;
    return sessionId ? {kind: 'session', sessionId} : null;
}
