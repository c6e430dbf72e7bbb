import {z} from 'zod';
import OperatorError from './OperatorError';

const settingsSchema = z.object({
    DATABASE_URL: z.url({
        protocol: /^postgres(ql)?$/,
        error: 'must be a PostgreSQL address, like postgres://user:password@host/noshnod',
    }),
    JWT_SECRET: z.string('must be set. Make one with: openssl rand -base64 48').min(32),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    HOST: z.string().optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
    const {data, error} = settingsSchema.safeParse(environment);
    if (error) {
        throw new OperatorError(error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`).join('\n'));
    }
    return data;
}
