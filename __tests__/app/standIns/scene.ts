import createMemoryDevice from '../../../dev/device/createMemoryDevice';
import startStandIns from '../../../dev/standIns/startStandIns';
import HeadlessPhone from './HeadlessPhone';
import {group, sessionId, snapshot} from './samples';
import {controlTime, withoutDelay} from './time';

export const ADA = 'ada@example.com';

export let api;
export let realtime;
export let phone;

/** Gives each test fresh stand-ins, and a phone on which Ada is signed in, connected and in a session. */
export function setScene() {
    let standIns;
    controlTime();

    beforeEach(async () => {
        standIns = await startStandIns();
        ({api, realtime} = standIns);
        api.groups = [group];
        realtime.snapshots.set(sessionId, snapshot);
        phone = new HeadlessPhone(createMemoryDevice(standIns.url));
        await phone.signIn('register', ADA);
        api.calls.length = 0;
        realtime.received.length = 0;
    });

    afterEach(async () => {
        await phone.app.account.close();
        await standIns.stop();
    });
}

/** Resolves once the phone has it, which shows in the phone's idea of the server's clock. */
export async function sendHeartbeat() {
    const {clockOffsetMs} = phone.scope.socket;
    const offset = clockOffsetMs.getState() + 1;
    realtime.broadcast({type: 'heartbeat', serverTime: Date.now() + offset});
    await withoutDelay(() => expect(clockOffsetMs.getState()).toBe(offset));
}

export const countCalls = routeName => api.calls.filter(name => name === routeName).length;
export const framesOf = (...types) => realtime.received.filter(({type}) => types.includes(type));
export const receivedOperations = () => framesOf('swipe', 'undo', 'chat.send');
