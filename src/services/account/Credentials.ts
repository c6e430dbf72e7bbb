import {userSchema, type Grant} from '@noshnod/contract';
import {jwtDecode} from 'jwt-decode';
import {z} from 'zod';
import type {Device} from '../../definitions/Device';
import ApiError from '../api/ApiError';
import {request, type Api} from '../api/request';

const EXPIRY_MARGIN = 0.9;

/** What the keychain holds. `user` is as of the last refresh, and stands in for a stored profile that is damaged. */
export const secretSchema = z.object({user: userSchema, refreshToken: z.string()});

const hasStatus = (error: unknown, ...statuses: number[]): error is ApiError =>
    error instanceof ApiError && statuses.includes(error.status ?? 0);

/** One sign-in's tokens. */
export default class Credentials {
    private access: {token: string; freshUntil: number} | null = null;
    private refreshing: Promise<Grant> | null = null;
    private isClosed = false;

    constructor(
        private readonly device: Device,
        private refreshToken: string,
        private readonly onRevoked: (error: ApiError) => void,
    ) {}

    /** Sends a request with the access token, and after a 401 once more with a new one. */
    readonly api: Api = async (name, input) => {
        const token = await this.accessToken();
        try {
            return await request(this.device, name, input, token);
        } catch (error) {
            if (!hasStatus(error, 401)) {
                throw error;
            }
        }
        this.distrust(token);
        return this.revokeOn([401], request(this.device, name, input, await this.accessToken()));
    };

    async accessToken(): Promise<string> {
        return this.access && Date.now() < this.access.freshUntil
            ? this.access.token
            : (await this.refresh()).accessToken;
    }

    /** The server refused this token. A newer one may have replaced it meanwhile. */
    distrust(token: string): void {
        if (this.access?.token === token) {
            this.access = null;
        }
    }

    refresh(): Promise<Grant> {
        this.refreshing ??= this.rotate().finally(() => (this.refreshing = null));
        return this.refreshing;
    }

    async keep({accessToken, refreshToken, user}: Grant): Promise<void> {
        // The lifetime counts, not the date, because the phone's clock may be wrong.
        const {exp, iat} = jwtDecode<{exp: number; iat: number}>(accessToken);
        this.access = {token: accessToken, freshUntil: Date.now() + (exp - iat) * 1000 * EXPIRY_MARGIN};
        this.refreshToken = refreshToken;
        if (!this.isClosed) {
            const {secureStorage, crashReports} = this.device;
            await secureStorage.write(JSON.stringify({user, refreshToken})).catch(error => crashReports.report(error));
        }
    }

    /** Tells the server if it can be reached. Either way, the phone forgets the token. */
    surrender(): void {
        request(this.device, 'logout', {refreshToken: this.refreshToken}).catch(() => undefined);
    }

    close(): void {
        this.isClosed = true;
    }

    private async rotate(): Promise<Grant> {
        if (this.isClosed) {
            throw new ApiError('unauthorized', 'Sign in again.');
        }
        const grant = await this.revokeOn(
            [401, 403],
            request(this.device, 'refresh', {refreshToken: this.refreshToken}),
        );
        await this.keep(grant);
        return grant;
    }

    private async revokeOn<Reply>(statuses: number[], attempt: Promise<Reply>): Promise<Reply> {
        try {
            return await attempt;
        } catch (error) {
            if (hasStatus(error, ...statuses) && !this.isClosed) {
                this.onRevoked(error);
            }
            throw error;
        }
    }
}
