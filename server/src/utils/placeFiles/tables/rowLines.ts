const MAX_LINES_PER_ROW = 100;

export const leavesQuoteOpen = (line = ''): boolean => line.split('"').length % 2 === 0;

/** The lines of the row that begins at `start`: more than one when a quoted cell holds a line break. */
export function linesOfRow(lines: string[], start: number): string[] {
    const following = leavesQuoteOpen(lines[start]) ? lines.slice(start + 1, start + MAX_LINES_PER_ROW) : [];
    return lines.slice(start, start + following.findIndex(leavesQuoteOpen) + 2);
}
