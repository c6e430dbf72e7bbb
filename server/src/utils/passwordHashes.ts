import {hash, verify} from '@node-rs/argon2';

// Keyboards differ in how they spell an accented letter, and a password must work from any of them.
const normalize = (password: string): string => password.normalize('NFKC');

/** Argon2id with a random salt, at the library's default cost, which is OWASP's: 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
    return hash(normalize(password));
}

/** Takes as long without a hash as with one, so that timing does not tell whether an account exists. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
    if (!passwordHash) {
        await hashPassword(password);
        return false;
    }
    return verify(passwordHash, normalize(password));
}
