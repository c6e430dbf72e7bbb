import type {z} from 'zod';
import Refusal from './Refusal';

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
    const parsed = schema.safeParse(input);
    if (parsed.success) {
        return parsed.data;
    }
    const [issue] = parsed.error.issues;
    throw new Refusal('invalid_input', [issue?.path.join('.'), issue?.message].filter(Boolean).join(': '));
}
