import type {z} from 'zod';
import Refusal from './Refusal';

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
    const parsed = schema.safeParse(input);
    if (parsed.success) {
        return parsed.data;
    }
    const {path = [], message = ''} = parsed.error.issues[0] ?? {};
    // The contract has a sentence for whatever a user can get wrong. The rest is for programmers, who need the field.
    const standsAlone = message.endsWith('.') || path.length === 0;
    throw new Refusal('invalid_input', standsAlone ? message : `${path.join('.')}: ${message}`);
}
