export function toInstant(time: number): string;
export function toInstant(time: number | null): string | null;
export function toInstant(time: number | null): string | null {
    return time === null ? null : new Date(time).toISOString();
}
