/** "1 swipe", "3 swipes". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
    return `${count} ${count === 1 ? singular : plural}`;
}

/** "Ada", "Ada and Ben", "Ada, Ben and Cy", "Ada, Ben and 3 more". Hermes has no `Intl.ListFormat`. */
export function listOf(names: readonly string[]): string {
    const shown = names.length > 3 ? [...names.slice(0, 2), `${names.length - 2} more`] : names;
    return shown.length > 1 ? `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}` : shown.join('');
}
