const MAX_TEXT_LENGTH = 1000;

/** One line, free of what cannot be seen or stored. Null when nothing is left, or too much. */
export function cleanText(text = ''): string | null {
    const clean = text
        .replace(/[\u200b\ufeff\p{Cs}]/gu, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .normalize();
    return clean && clean.length <= MAX_TEXT_LENGTH ? clean : null;
}
