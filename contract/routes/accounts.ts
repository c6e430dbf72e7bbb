import {z} from 'zod';
import {
    credentialsSchema,
    deviceSchema,
    displayNameSchema,
    grantSchema,
    passwordSchema,
    signInProviderSchema,
    unitsSchema,
    userSchema,
} from '../accounts';
import {requiredText} from '../fields';
import {nothing, type RouteTable} from './route';

const withRefreshToken = z.object({refreshToken: requiredText(500, 'Send the refresh token.')});
const userReply = z.object({user: userSchema});

export const accountRoutes = {
    getHealth: {
        method: 'GET',
        path: '/health',
        isPublic: true,
        input: nothing,
        reply: z.object({status: z.literal('ok')}),
    },
    getConfig: {
        method: 'GET',
        path: '/config',
        isPublic: true,
        input: nothing,
        reply: z.object({providers: z.array(signInProviderSchema), supportContact: z.string().nullable()}),
    },
    register: {method: 'POST', path: '/auth/register', isPublic: true, input: credentialsSchema, reply: grantSchema},
    login: {method: 'POST', path: '/auth/login', isPublic: true, input: credentialsSchema, reply: grantSchema},
    socialLogin: {
        method: 'POST',
        path: '/auth/social',
        isPublic: true,
        input: z.object({
            provider: requiredText(100, 'Name the provider.'),
            idToken: requiredText(10_000, 'Send the ID token.'),
            nonce: requiredText(200, 'Send the nonce.'),
        }),
        reply: grantSchema,
    },
    refresh: {method: 'POST', path: '/auth/refresh', isPublic: true, input: withRefreshToken, reply: grantSchema},
    logout: {method: 'POST', path: '/auth/logout', isPublic: true, input: withRefreshToken, reply: nothing},
    resetPassword: {
        method: 'POST',
        path: '/auth/reset',
        isPublic: true,
        input: credentialsSchema.extend({code: requiredText(100, 'Enter the code that you were sent.')}),
        reply: grantSchema,
    },
    getMe: {method: 'GET', path: '/me', input: nothing, reply: userReply},
    updateMe: {
        method: 'PATCH',
        path: '/me',
        input: z
            .object({displayName: displayNameSchema, units: unitsSchema.nullable(), pushEnabled: z.boolean()})
            .partial(),
        reply: userReply,
    },
    deleteMe: {method: 'DELETE', path: '/me', input: nothing, reply: nothing},
    setPhoto: {method: 'PUT', path: '/me/photo', input: z.object({base64: z.string().min(1)}), reply: userReply},
    removePhoto: {method: 'DELETE', path: '/me/photo', input: nothing, reply: userReply},
    changePassword: {
        method: 'PUT',
        path: '/me/password',
        input: z.object({currentPassword: passwordSchema, newPassword: passwordSchema}),
        reply: nothing,
    },
    registerDevice: {method: 'POST', path: '/devices', input: deviceSchema, reply: nothing},
} as const satisfies RouteTable;
