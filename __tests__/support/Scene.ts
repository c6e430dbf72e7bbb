import {randomUUID} from 'node:crypto';
import {startKeyPublisher} from '../../dev/standIns/keyPublisher';
import User from '../../server/src/entities/User';
import {grantSignIn} from '../../server/src/services/accounts/signIns';
import {hashPassword} from '../../server/src/utils/passwordHashes';
import {insertRestaurants} from './restaurants';
import {formGroup, startTestServer} from './testServer';
import {enter, SETUP} from './testSession';

const PASSWORD = 'correct horse';
const RATES = ['PASSWORD_MISSES', 'CODE_MISSES', 'PHOTOS_PER_HOUR', 'REPORTS_PER_HOUR', 'INVITATIONS_PER_HOUR'];

export const PRIVATE_SETUP = {
    ...SETUP,
    areaKind: 'location',
    centerLat: 42.3512345,
    centerLon: -71.1354321,
    note: 'A private note',
};
export const PRIVATE_MESSAGE = 'A private message';

/** One server for all the scenes of a file, with a few places, a sign-in provider, and no rate in the way. */
export function stageForFile({environment = {}, ...options} = {}) {
    const stage = {};
    beforeAll(async () => {
        stage.providers = await startKeyPublisher();
        stage.passwordHash = await hashPassword(PASSWORD);
        const rates = Object.fromEntries(RATES.map(rate => [rate, '100000']));
        const settings = {...rates, ...stage.providers.environment, ...environment};
        Object.assign(stage, await startTestServer({environment: settings, ...options}));
        stage.places = await insertRestaurants(stage.db, [{openingHours: 'Mo-Su 00:00-24:00'}, {}, {}, {}]);
    });
    afterAll(async () => {
        await stage.stop?.();
        stage.providers.stop();
    });
    return stage;
}

/**
 * A group with an ended session and an active one, and an account for each way of standing toward them:
 *
 * - `host`, `participant` and the group's `owner` took part in both.
 * - `removed` did too, until the owner removed them. Their socket is still open.
 * - `outsider` joined the group afterward.
 * - `stranger` never belonged, and neither did `bystander`, who is there to be befriended, blocked and reported.
 */
export default class Scene {
    static async build(stage) {
        const scene = new Scene(stage);
        await scene.play();
        return scene;
    }

    constructor(server) {
        this.server = server;
        this.sockets = [];
        [this.match, this.unswiped] = server.places.map(({id}) => id);
    }

    /** Skips the hashing of a password, which would be most of a scene's cost. */
    async addAccount(displayName) {
        const {db, clock, context, passwordHash, toAccount} = this.server;
        const email = `${randomUUID()}@example.com`;
        const {id} = await db.manager.save(User, {email, passwordHash, displayName, createdAt: clock.now()});
        return toAccount(await grantSignIn(context, id), {email, password: PASSWORD});
    }

    /** Gives a role a new socket, which tries to subscribe to the active session. */
    async connect(role) {
        this[role] = await enter(this.server, this[role], this.sessionId);
        this.sockets.push(this[role].socket);
    }

    /** Replaces the active session, and keeps the outsider outside. */
    async restart(setup) {
        await this.outsider.call('leaveGroup', {groupId: this.group.id});
        await this.start(setup);
        await this.outsider.call('joinGroup', {code: this.group.inviteCode});
    }

    close() {
        this.sockets.forEach(({ws}) => ws.terminate());
    }

    private async play() {
        for (const role of ['owner', 'host', 'participant', 'removed', 'outsider', 'stranger', 'bystander']) {
            this[role] = await this.addAccount(role);
        }
        this.group = await formGroup(this.owner, this.host, this.participant, this.removed);
        await this.playSession();
        this.endedSessionId = this.sessionId;
        await this.playSession();
        await this.owner.call('removeMember', {groupId: this.group.id, userId: this.removed.id});
        await this.outsider.call('joinGroup', {code: this.group.inviteCode});
        await Promise.all(['outsider', 'stranger'].map(role => this.connect(role)));
    }

    private async playSession() {
        const roles = ['owner', 'host', 'participant', 'removed'];
        await this.start();
        await Promise.all(roles.map(role => this.connect(role)));
        await Promise.all(roles.map(role => this[role].like(this.match, {clientId: `swipe-of-${role}`})));
        await this.participant.say(PRIVATE_MESSAGE);
    }

    private async start(setup?) {
        const input = {groupId: this.group.id, replaces: this.sessionId, ...PRIVATE_SETUP, ...setup};
        this.sessionId = (await this.host.call('startSession', input)).snapshot.session.id;
    }
}
