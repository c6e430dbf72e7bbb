import type {accountRoutes} from '@noshnod/contract';
import {logIn, register} from '../services/accounts/passwordSignIn';
import {getProfile, updateProfile} from '../services/accounts/profile';
import {registerDevice} from '../services/accounts/registerDevice';
import {refreshSignIn, signOut} from '../services/accounts/signIns';
import type {Handlers} from './Handlers';

export const accountHandlers: Partial<Handlers<typeof accountRoutes>> = {
    async getHealth({db}) {
        await db.query('SELECT 1');
        return {status: 'ok'};
    },
    getConfig: async ({settings}) => ({
        providers: settings.OPENID_PROVIDERS,
        supportContact: settings.SUPPORT_CONTACT ?? null,
    }),
    register,
    login: logIn,
    refresh: (context, {refreshToken}) => refreshSignIn(context, refreshToken),
    logout: (context, {refreshToken}) => signOut(context, refreshToken),
    getMe: async (context, _, {userId}) => ({user: await getProfile(context, userId)}),
    updateMe: async (context, changes, {userId}) => ({user: await updateProfile(context, userId, changes)}),
    registerDevice: (context, device, caller) => registerDevice(context, caller, device),
};
