import {createHash, createHmac, randomInt} from 'node:crypto';

/** What is stored in place of a random token. A password needs the slower `hashPassword`. */
export function digest(token: string): string {
    return createHash('sha256').update(token).digest('base64url');
}

/** A digest that nobody can compute without the secret. `purpose` keeps its uses apart. */
export function keyedDigest(secret: string, purpose: string, text: string): string {
    return createHmac('sha256', secret).update(`${purpose}:${text}`).digest('base64url');
}

export function randomCode(alphabet: string, length: number): string {
    return Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join('');
}
