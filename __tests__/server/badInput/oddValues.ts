import fc from 'fast-check';
import {z} from 'zod';

export const SEED = 1;

const WRONG_TYPES = [undefined, null, true, [], [null], [[]], {}, {length: 9}];
// The tiniest ones underflow in PostgreSQL's arithmetic.
const NUMBERS = [0, -1, 0.5, 2 ** 31, 1e308, 1e-200, Number.MIN_VALUE];
const TEXTS = [
    ...['', ' ', 'a\0b', 'a\ud83c', '\u0301', '%_\\\'"', '$1 :id', '<b>שלום</b>', '__proto__', 'constructor', '1e999'],
    ...['0000-00-00T00:00:00Z', '9999-12-31T23:59:59Z', '00000000-0000-0000-0000-000000000000'],
];
// These grow when they are encoded, put in lower case and normalized.
const GROWING_LETTERS = ['🍕', 'İ', 'ﷺ'];
const LONGEST_TRIED = 1024;

/** The longest text that a schema takes, and one letter more. A JSON Schema does not show limits in code points. */
function longestTexts(schema, ending) {
    return GROWING_LETTERS.flatMap(letter => {
        let count = 0;
        for (let step = LONGEST_TRIED / 2; step >= 1; step /= 2) {
            count += schema.safeParse(letter.repeat(count + step) + ending).success ? step : 0;
        }
        return [count, count + 1].map(length => letter.repeat(length) + ending);
    });
}

/** Values at and just past each bound that a JSON Schema states. */
function edgesOf({anyOf = [], enum: options = [], minimum, maximum, items, maxItems = 0, properties = {}}, sound) {
    const bounds = [minimum, maximum].filter(Number.isFinite);
    const itemEdges = items ? [...(sound ?? []), ...edgesOf(items), 'pizza', ...TEXTS] : [];
    return [
        ...options,
        ...anyOf.flatMap(option => edgesOf(option, sound)),
        ...bounds.flatMap(bound => [bound - 1, bound, bound + 1]),
        ...itemEdges.map(item => [item]),
        ...itemEdges.slice(0, 1).flatMap(item => [maxItems, maxItems + 1].map(count => Array(count).fill(item))),
        ...Object.entries(properties).flatMap(([name, property]) =>
            [...edgesOf(property), ...WRONG_TYPES].map(value => ({...sound, [name]: value})),
        ),
    ];
}

/** What to try in a field instead of its `sound` value. The field's schema takes some of them, and refuses most. */
export function oddValues(schema, sound) {
    return [
        ...edgesOf(z.toJSONSchema(schema, {unrepresentable: 'any'}), sound),
        ...longestTexts(schema, typeof sound === 'string' ? sound : ''),
        ...fc.sample(fc.oneof(fc.jsonValue({maxDepth: 2}), fc.string({unit: 'binary'})), {seed: SEED, numRuns: 6}),
        ...[...WRONG_TYPES, ...NUMBERS, ...TEXTS],
    ];
}
