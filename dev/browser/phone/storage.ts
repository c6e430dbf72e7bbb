import type {Disk} from '../../device/createStorage';

/** All phones share the origin's localStorage, each under its own prefix. */
export function keyPrefix(phoneId: string): string {
    return `phone/${encodeURIComponent(phoneId)}/`;
}

function keysUnder(prefix: string): string[] {
    return Object.keys(localStorage).filter(key => key.startsWith(prefix));
}

export function openDisk(phoneId: string, name: string): Disk {
    const prefix = `${keyPrefix(phoneId)}${name}/`;
    return {
        get: key => localStorage.getItem(prefix + key) ?? undefined,
        set: (key, value) => localStorage.setItem(prefix + key, value),
        delete: key => localStorage.removeItem(prefix + key),
        keys: () => keysUnder(prefix).map(key => key.slice(prefix.length)),
    };
}

export function erasePhone(phoneId: string): void {
    keysUnder(keyPrefix(phoneId)).forEach(key => localStorage.removeItem(key));
}
