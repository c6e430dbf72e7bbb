import {z} from 'zod';

export function countCodePoints(text: string): number {
    return Array.from(text).length;
}

// PostgreSQL cannot store NUL, and UTF-8 cannot carry half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** What a person typed: trimmed, at most `maxLength` code points, and otherwise kept as it is. */
export function optionalText(maxLength: number): z.ZodString {
    return z
        .string()
        .trim()
        .refine(text => countCodePoints(text) <= maxLength, `Use at most ${maxLength} characters.`)
        .refine(text => !UNSTORABLE.test(text), 'This holds a character that cannot be saved. Type it again.');
}

export function requiredText(maxLength: number, whenEmpty: string): z.ZodString {
    return optionalText(maxLength).min(1, whenEmpty);
}

/** Lower case, so that an id compares the same in memory as it does in the database. */
export const idSchema = z.guid().toLowerCase();
export const restaurantIdSchema = requiredText(200, 'Name a restaurant.');
/** A random id that a phone makes up. */
export const clientIdSchema = z.string().regex(/^[\w-]{1,64}$/, 'Use 1 to 64 letters, digits, dashes or underscores');
export const instantSchema = z.iso.datetime({offset: true});
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const countSchema = z.int32().min(0);

/** A number in a query string. Plain coercion would read an empty value as 0. */
export function queryNumber(schema: z.ZodType<number, number>): z.ZodType<number, string> {
    return z
        .string()
        .regex(/^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i, 'Expected a number')
        .transform(Number)
        .pipe(schema);
}

/** A list in a query string, written as a repeated key. */
export function queryList<Item>(item: z.ZodType<Item>, maxLength: number): z.ZodDefault<z.ZodType<Item[]>> {
    return z.preprocess(value => [value].flat(), z.array(item).max(maxLength)).default([]);
}
