import {
    errorStatuses,
    routes,
    type ErrorCode,
    type Grant,
    type Group,
    type Route,
    type RouteName,
    type User,
} from '@noshnod/contract';
import {randomUUID} from 'node:crypto';
import express, {type Request, type RequestHandler} from 'express';
import {UnsecuredJWT} from 'jose';

const refuse =
    (code: ErrorCode): RequestHandler =>
    (_request, response) =>
        response.status(errorStatuses[code]).json({error: {code, message: `Refused: ${code}`}});

/** Ways for a route to be slow or to fail. */
export const faults = {
    refuse,
    waitFor:
        (release: Promise<unknown>): RequestHandler =>
        (_request, _response, next) =>
            release.then(() => next()),
    neverAnswer: (): RequestHandler => () => {},
    hangUp: (): RequestHandler => request => request.socket.destroy(),
    proxyPage:
        (status: number): RequestHandler =>
        (_request, response) =>
            response.status(status).send('<h1>Welcome to the hotel network</h1>'),
};

/** The sign-in routes, and the few that a signed-in app calls by itself, with nothing but memory behind them. */
export default class MemoryApi {
    readonly app = express().use(express.json());
    readonly calls: RouteName[] = [];
    /** Each runs in front of its route until it is deleted. */
    readonly faults = new Map<RouteName, RequestHandler>();
    /** Clear these to expire or revoke the tokens given so far. */
    readonly accessTokens = new Map<string, User>();
    readonly refreshTokens = new Map<string, User>();
    groups: Group[] = [];
    private readonly accounts = new Map<string, {user: User; password?: string}>();

    constructor() {
        this.mount('register', ({body: {email, password}}) =>
            this.accounts.has(email) ? 'email_taken' : this.grant(this.createUser(email, password)),
        );
        this.mount('login', ({body: {email, password}}) => {
            const account = this.accounts.get(email);
            return account && account.password === password ? this.grant(account.user) : 'invalid_credentials';
        });
        this.mount('socialLogin', ({body: {idToken}}) =>
            this.grant(this.accounts.get(idToken)?.user ?? this.createUser(idToken)),
        );
        this.mount('refresh', ({body: {refreshToken}}) => {
            const user = this.refreshTokens.get(refreshToken);
            return user ? this.grant(user) : 'unauthorized';
        });
        this.mount('logout', ({body: {refreshToken}}) => {
            this.refreshTokens.delete(refreshToken);
            return {};
        });
        this.mountSignedIn('getMe', user => ({user}));
        this.mountSignedIn('listGroups', () => ({groups: this.groups}));
        this.mountSignedIn('registerDevice', () => ({}));
    }

    private mount(name: RouteName, answer: (request: Request) => object | ErrorCode): void {
        const {method, path} = routes[name];
        const intercept: RequestHandler = (request, response, next) => {
            this.calls.push(name);
            const fault = this.faults.get(name);
            return fault ? fault(request, response, next) : next();
        };
        const reply: RequestHandler = (request, response, next) => {
            const outcome = answer(request);
            return typeof outcome === 'string' ? refuse(outcome)(request, response, next) : response.json(outcome);
        };
        this.app[method.toLowerCase() as Lowercase<Route['method']>](path, intercept, reply);
    }

    private mountSignedIn(name: RouteName, answer: (user: User) => object): void {
        this.mount(name, request => {
            const user = this.accessTokens.get(request.get('authorization')?.replace('Bearer ', '') ?? '');
            return user ? answer(user) : 'unauthorized';
        });
    }

    private createUser(identity: string, password?: string): User {
        const user = {
            id: randomUUID(),
            displayName: null,
            photoUrl: null,
            email: password ? identity : null,
            hasPassword: Boolean(password),
            units: null,
            pushEnabled: true,
            createdAt: new Date().toISOString(),
        };
        this.accounts.set(identity, {user, password});
        return user;
    }

    private grant(user: User): Grant {
        const accessToken = new UnsecuredJWT().setJti(randomUUID()).setIssuedAt().setExpirationTime('15m').encode();
        const refreshToken = randomUUID();
        this.accessTokens.set(accessToken, user);
        this.refreshTokens.set(refreshToken, user);
        return {accessToken, refreshToken, user};
    }
}
