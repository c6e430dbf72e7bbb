import {z} from 'zod';
import OperatorError from './OperatorError';

const SECRET_ADVICE = 'must be at least 32 random characters. Make one with: openssl rand -base64 48';
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function wholeNumber(fallback: number, min = 1, max = 100_000_000): z.ZodType<number> {
    const error = `must be a whole number from ${min} to ${max}.`;
    return z.coerce.number(error).int(error).min(min, error).max(max, error).default(fallback);
}

function commaList(item: RegExp, error: string): z.ZodType<string[]> {
    return z
        .string()
        .transform(text => text.split(','))
        .pipe(z.array(z.string().trim().regex(item, error)))
        .default([]);
}

/** No test can tell that a secret is random. This one catches the short, the repetitive and the placeholder. */
function looksRandom(secret: string): boolean {
    const isRepetitive = new Set(secret).size < 8 || /(.{8}).*\1/.test(secret);
    return secret.length >= 32 && !isRepetitive && !/change.?(me|this)|replace.?me|your.{0,9}secret/i.test(secret);
}

function parseJson(text: string, context: z.RefinementCtx): unknown {
    try {
        return JSON.parse(text);
    } catch {
        context.addIssue('must be a JSON list like [{"id":…,"name":…,"issuer":…,"clientId":…}].');
        return z.NEVER;
    }
}

const required = z.string('must be set.').min(1, 'must be set.');
const providerSchema = z.object({
    id: required,
    name: required,
    issuer: z
        .url({abort: true, error: 'must be an https address.'})
        .refine(
            issuer => issuer.startsWith('https://') || LOOPBACK_HOSTS.includes(new URL(issuer).hostname),
            'must be an https address.',
        ),
    clientId: required,
});

export const settingsSchema = z.object({
    DATABASE_URL: z.url({
        protocol: /^postgres(ql)?$/,
        error: 'must be a PostgreSQL address, like postgres://user:password@host/noshnod',
    }),
    DATABASE_TIMEOUT_SECONDS: wholeNumber(10, 1, 3600),
    JWT_SECRET: z.string(SECRET_ADVICE).refine(looksRandom, SECRET_ADVICE),
    PORT: wholeNumber(3000, 0, 65535),
    HOST: z.string().optional(),
    PROXY_HOPS: wholeNumber(0, 0, 10),
    LOG_LEVEL: z
        .enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug.')
        .default('info'),

    OPENID_PROVIDERS: z.string().transform(parseJson).pipe(z.array(providerSchema, 'must be a JSON list.')).default([]),
    OPERATOR_NAME: z.string().optional(),
    SUPPORT_CONTACT: z.string().optional(),
    IOS_APP_IDS: commaList(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be a team id and a bundle id, like ABCDE12345.app.noshnod.'),
    ANDROID_PACKAGE: z.string().default('app.noshnod'),
    ANDROID_CERT_FINGERPRINTS: commaList(
        /^([\dA-F]{2}:){31}[\dA-F]{2}$/,
        'must be a SHA-256 fingerprint, like 14:6D:…',
    ),

    REQUESTS_PER_MINUTE: wholeNumber(1200),
    SIGN_INS_PER_MINUTE: wholeNumber(120),
    SIGN_UPS_PER_HOUR: wholeNumber(100),
    PASSWORD_MISSES: wholeNumber(10),
    CODE_MISSES: wholeNumber(10),
    PEOPLE_SEARCHES_PER_MINUTE: wholeNumber(120),
    INVITATIONS_PER_HOUR: wholeNumber(120),
    PHOTOS_PER_HOUR: wholeNumber(20),
    REPORTS_PER_HOUR: wholeNumber(20),
    SOCKETS_PER_ACCOUNT: wholeNumber(10),
    SOCKET_EVENTS_PER_MINUTE: wholeNumber(3000),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
    // A line left blank in an environment file is a setting that was not made.
    const filled = Object.entries(environment).filter(([, value]) => value?.trim());
    const {data, error} = settingsSchema.safeParse(Object.fromEntries(filled));
    if (error) {
        throw new OperatorError(error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`).join('\n'));
    }
    return data;
}
