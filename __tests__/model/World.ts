import sortBy from 'lodash/sortBy';
import createMemoryDevice from '../../dev/device/createMemoryDevice';
import MemoryPhone from '../../dev/device/MemoryPhone';
import User from '../../server/src/entities/User';
import {grantSignIn} from '../../server/src/services/accounts/signIns';
import {formGroup} from '../support/testServer';
import {TestSocket} from '../support/testSocket';
import {waitFor} from '../support/waitFor';
import GroupModel from './GroupModel';

const NAMES = ['Ada', 'Ben', 'Cy', 'Dee'];
const FOUNDERS = 3;

/** Real phones in one group, beside the model of what they should show. The first account has two phones. */
export default class World {
    phones = [];

    /** `witness` is a server that no phone uses. `reached` gathers the names of what has happened. */
    constructor({url, witness, restartServer, reached}) {
        Object.assign(this, {url, witness, restartServer, reached});
    }

    async open() {
        const {db, context, toAccount} = this.witness;
        const users = await db.manager.save(
            User,
            NAMES.map(displayName => ({displayName, createdAt: new Date()})),
        );
        const userIds = users.map(({id}) => id);
        this.accounts = await Promise.all(userIds.map(async id => toAccount(await grantSignIn(context, id))));
        this.group = await formGroup(...this.accounts.slice(0, FOUNDERS));
        this.model = new GroupModel(userIds, userIds.slice(0, FOUNDERS));
        for (const userId of [...userIds, userIds[0]]) {
            // `queued` holds what the user has done and the model has not yet been told.
            const phone = Object.assign(new MemoryPhone(createMemoryDevice(this.url)), {userId, queued: []});
            this.phones.push(phone);
            await phone.app.account.accept(await grantSignIn(context, userId));
        }
    }

    close() {
        return Promise.all(this.phones.map(phone => phone.app.account.close()));
    }

    get onlinePhones() {
        return this.phones.filter(phone => phone.device.isConnected.getState());
    }

    /** Sends a request from one of the user's phones, and gives its reply unless it is refused or none is online. */
    async request(userId, name, input?) {
        const ids = {groupId: this.group.id, sessionId: this.model.latest?.id};
        const phone = this.onlinePhones.find(other => other.userId === userId);
        const reply = await phone?.scope.change(name, {...ids, ...input}).catch(error => {
            expect(error.status).toBeGreaterThanOrEqual(400);
            expect(error.status).toBeLessThan(500);
        });
        if (reply) {
            this.reached.push(name);
        }
        return reply;
    }

    /** Tells the model what the online phones have sent, and waits until they show what it says. */
    async settle() {
        const {model, onlinePhones, reached} = this;
        for (const {userId, queued} of onlinePhones) {
            for (const {gesture, operation} of queued.splice(0)) {
                reached.push(model.apply(userId, operation) ? gesture : 'refusal');
            }
        }
        await waitFor(() => onlinePhones.forEach(phone => this.expectAsModeled(phone, model.latest)));
    }

    expectAsModeled(phone, session) {
        const view = phone.viewOf(session.id);
        expect([phone.scope.socket.status.getState(), phone.unanswered]).toEqual(['live', []]);
        if (this.model.maySee(phone.userId, session)) {
            expect({...view, cards: sortBy(view?.cards, 'id')}).toMatchObject(session.viewOf(phone.userId));
        } else {
            expect(view).toBeNull();
        }
    }

    /** Compares a phone with what a server says that has to load it all from the database. */
    async expectFresh(phone) {
        const account = this.accounts.find(({id}) => id === phone.userId);
        const socket = await TestSocket.signIn(this.witness.url, account);
        for (const session of this.model.sessions) {
            // A commit that shows nobody anything moves the phones' version only at the next heartbeat.
            const fresh = {...(await socket.subscribe(session.id)), version: expect.any(Number)};
            await waitFor(() => {
                this.expectAsModeled(phone, session);
                expect(phone.viewOf(session.id)).toEqual(fresh.error ? null : expect.objectContaining(fresh));
            });
        }
        socket.ws.close();
        const {groups} = await account.call('listGroups');
        // Home takes an active session's matches from the session itself.
        const home = groups.map(group =>
            group.latestSession.status === 'active'
                ? {...group, latestSession: {...group.latestSession, matches: expect.any(Array)}}
                : group,
        );
        await waitFor(() => expect(phone.groups).toEqual(home));
    }
}
