import {z} from 'zod';
import {clientIdSchema, countCodePoints, idSchema, instantSchema, optionalText, requiredText} from './fields';
import {limits} from './limits';

// Any alphabet is welcome. No mail confirms an address, so this catches slips such as "ada@example,com".
const EMAIL = /^[^\s@",]+@[^\s@,.]+(\.[^\s@,.]+)+$/;

// Lower case comes first, because it can make a text longer.
export const emailSchema = z
    .string()
    .toLowerCase()
    .pipe(requiredText(limits.emailLength, 'Enter your email address.'))
    .pipe(z.email({pattern: EMAIL, error: 'Enter an email address like name@example.com.'}));

export const passwordSchema = z
    .string()
    .refine(
        text => countCodePoints(text) >= limits.minPasswordLength,
        `Use at least ${limits.minPasswordLength} characters.`,
    )
    .refine(
        text => countCodePoints(text) <= limits.maxPasswordLength,
        `Use at most ${limits.maxPasswordLength} characters.`,
    );

export const displayNameSchema = requiredText(limits.displayNameLength, 'Enter your name.');
export const credentialsSchema = z.object({email: emailSchema, password: passwordSchema});
export type Credentials = z.infer<typeof credentialsSchema>;

export const unitsSchema = z.enum(['km', 'mi']);
export type Units = z.infer<typeof unitsSchema>;

/** What other people see of an account. */
export const personSchema = z.object({
    id: idSchema,
    displayName: z.string(),
    /** A path on the server. */
    photoUrl: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

/** What an account sees of itself. */
export const userSchema = personSchema.extend({
    displayName: z.string().nullable(),
    email: z.string().nullable(),
    hasPassword: z.boolean(),
    /** Null follows the phone's locale. */
    units: unitsSchema.nullable(),
    pushEnabled: z.boolean(),
    createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const grantSchema = z.object({accessToken: z.string(), refreshToken: z.string(), user: userSchema});
export type Grant = z.infer<typeof grantSchema>;

export const signInProviderSchema = z.object({
    id: z.string(),
    name: z.string(),
    issuer: z.string(),
    clientId: z.string(),
});
export type SignInProvider = z.infer<typeof signInProviderSchema>;

export const deviceSchema = z.object({
    token: clientIdSchema,
    platform: z.enum(['ios', 'android']),
    model: optionalText(100),
    appVersion: optionalText(40),
});

export const relationSchema = z.enum(['none', 'friend', 'incoming', 'outgoing']);
export type Relation = z.infer<typeof relationSchema>;
