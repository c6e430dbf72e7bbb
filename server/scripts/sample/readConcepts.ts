import {readFileSync} from 'node:fs';
import path from 'node:path';
import {dietSchema, eateryKindSchema} from '@noshnod/contract';
import Papa from 'papaparse';
import {z} from 'zod';

const list = z.string().transform(text => text.split(';'));

const conceptSchema = z.object({
    /** In each city. A concept with fewer stems than this is a chain. */
    count: z.coerce.number(),
    kind: eateryKindSchema,
    cuisine: list,
    trade: z.enum(['morning', 'daytime', 'meals', 'evening', 'late']),
    prices: list.transform(prices => prices.map(Number)),
    diets: list.pipe(z.array(dietSchema)),
    /** A name is one of these, with a stem in place of its `*`. */
    forms: list,
    stems: list,
});

/** A sort of place, such as a slice shop or a steakhouse. */
export type Concept = z.infer<typeof conceptSchema>;

export default function readConcepts(): Concept[] {
    const table = readFileSync(path.join(__dirname, 'concepts.csv'), 'utf8');
    return z.array(conceptSchema).parse(Papa.parse(table, {header: true, skipEmptyLines: true}).data);
}
