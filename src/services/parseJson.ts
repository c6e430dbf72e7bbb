/** Gives undefined for anything that is not JSON, such as a damaged cache or a proxy's error page. */
export function parseJson(text: string | null): unknown {
    try {
        return JSON.parse(text ?? '');
    } catch {
        return undefined;
    }
}
