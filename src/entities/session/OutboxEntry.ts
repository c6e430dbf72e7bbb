import {answerSchema, instantSchema, operationSchema} from '@noshnod/contract';
import {z} from 'zod';

export const outboxEntrySchema = z.object({
    position: z.number(),
    queuedAt: instantSchema,
    operation: operationSchema,
    answer: answerSchema.nullable(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** Whether a session at `version` already shows what this entry did. */
export function isReflectedIn({answer}: OutboxEntry, version: number): boolean {
    return answer?.status === 'accepted' && answer.version <= version;
}
