import {z} from 'zod';

/** Every error code, with the HTTP status that it is sent under. */
export const errorStatuses = {
    invalid_input: 400,
    invalid_reset_code: 400,
    unauthorized: 401,
    invalid_credentials: 401,
    account_deleted: 401,
    wrong_password: 403,
    suspended: 403,
    forbidden: 403,
    not_found: 404,
    code_not_found: 404,
    email_taken: 409,
    name_required: 409,
    group_full: 409,
    session_active: 409,
    session_ended: 409,
    already_swiped: 409,
    cannot_undo: 409,
    conflict: 409,
    too_large: 413,
    rate_limited: 429,
    internal: 500,
    unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export const problemSchema = z.object({
    code: z.enum(Object.keys(errorStatuses) as ErrorCode[]),
    /** A sentence fit to show to the user. */
    message: z.string(),
});
export type Problem = z.infer<typeof problemSchema>;

export const errorReplySchema = z.object({error: problemSchema});
