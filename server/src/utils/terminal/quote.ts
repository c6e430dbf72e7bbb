/** Spells out control characters, with which a user's text could drive the terminal or pass for another line. */
export function quote(text: string): string {
    return JSON.stringify(text).replace(
        /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu,
        character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
}
