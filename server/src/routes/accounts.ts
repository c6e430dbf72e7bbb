import type {accountRoutes} from '@noshnod/contract';
import {changePassword} from '../services/accounts/changePassword';
import {deleteAccount} from '../services/accounts/deleteAccount';
import {logIn, register} from '../services/accounts/passwordSignIn';
import {removePhoto, setPhoto} from '../services/accounts/photos';
import {getProfile, updateProfile} from '../services/accounts/profile';
import {registerDevice} from '../services/accounts/registerDevice';
import {resetPassword} from '../services/accounts/resetCodes';
import {refreshSignIn, signOut} from '../services/accounts/signIns';
import {logInWithProvider} from '../services/accounts/socialSignIn';
import {checkHealth} from '../services/checkHealth';
import type {Handlers} from './Handlers';

export const accountHandlers: Handlers<typeof accountRoutes> = {
    getHealth: checkHealth,
    getConfig: async ({settings}) => ({
        providers: settings.OPENID_PROVIDERS,
        supportContact: settings.SUPPORT_CONTACT ?? null,
    }),
    register,
    login: (context, credentials, {address}) => logIn(context, credentials, address),
    socialLogin: logInWithProvider,
    refresh: (context, {refreshToken}) => refreshSignIn(context, refreshToken),
    logout: (context, {refreshToken}) => signOut(context, refreshToken),
    resetPassword: (context, input, {address}) => resetPassword(context, input, address),
    getMe: async (context, _, {userId}) => ({user: await getProfile(context, userId)}),
    updateMe: async (context, changes, {userId}) => ({user: await updateProfile(context, userId, changes)}),
    deleteMe: (context, _, {userId}) => deleteAccount(context, userId),
    setPhoto: async (context, {base64}, {userId}) => ({
        user: await setPhoto(context, userId, Buffer.from(base64, 'base64')),
    }),
    removePhoto: async (context, _, {userId}) => ({user: await removePhoto(context, userId)}),
    changePassword: (context, passwords, caller) => changePassword(context, caller, passwords),
    registerDevice: (context, device, caller) => registerDevice(context, caller, device),
};
