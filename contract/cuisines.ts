/** A cuisine's id as people read it: `middle_eastern` is "Middle Eastern". */
export function cuisineName(id: string): string {
    return id
        .split('_')
        .map(word => word.charAt(0).toUpperCase() + word.slice(1))
        .join(' ');
}
