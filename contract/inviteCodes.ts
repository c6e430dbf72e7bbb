import {z} from 'zod';

export const INVITE_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 6;

// Keyboards and chat apps turn a hyphen into other dashes, and wrap copied text in invisible marks.
const IGNORED = /[\s\-\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212]/g;
const IN_LINK = /\/join\/([a-z\d]{6})\b/gi;
const IN_SENTENCE = /\bcode(?: is)?:?\s+([a-z\d]{3}[ -]?[a-z\d]{3})\b/gi;

function normalize(text: string): string | null {
    const code = text.normalize('NFKC').replace(IGNORED, '').toUpperCase().replace(/0/g, 'O').replace(/1/g, 'I');
    const isCode =
        code.length === INVITE_CODE_LENGTH && [...code].every(letter => INVITE_CODE_ALPHABET.includes(letter));
    return isCode ? code : null;
}

// The last one, because an invitation names the group first, and a name can look like a code.
function lastMention(text: string, pattern: RegExp): string | undefined {
    return [...text.matchAll(pattern)].pop()?.[1];
}

/** Finds the code in what someone typed or pasted: the code itself, a link, or a whole invitation. */
export function readInviteCode(text: string): string | null {
    return normalize(lastMention(text, IN_LINK) ?? lastMention(text, IN_SENTENCE) ?? text);
}

export const typedInviteCodeSchema = z
    .string()
    .max(2000, 'That is too long to be an invitation.')
    .transform(readInviteCode)
    .pipe(z.string('A code has 6 letters and digits. Check it, or paste the whole invitation.'));
