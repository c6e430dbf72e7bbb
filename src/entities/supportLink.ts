import {emailSchema} from '@noshnod/contract';

/** The operator's contact is free text. An email address or a web address can be opened, and anything else only read. */
export function supportLink(contact: string, subject: string): string | null {
    const email = emailSchema.safeParse(contact).data;
    if (email) {
        return `mailto:${email}?subject=${encodeURIComponent(subject)}`;
    }
    return /^https?:\/\/\S+$/.test(contact) ? contact : null;
}
