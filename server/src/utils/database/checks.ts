/** The SQL of a CHECK constraint that allows only these values. */
export function isOneOf(column: string, values: readonly string[]): string {
    return `"${column}" IN (${values.map(value => `'${value}'`).join(', ')})`;
}

/** The SQL of a CHECK constraint on a text's length. PostgreSQL counts code points, as the contract does. */
export function hasLength(column: string, min: number, max: number): string {
    return `char_length("${column}") BETWEEN ${min} AND ${max}`;
}
