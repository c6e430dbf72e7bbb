import {applyCommand} from '../../../rules/session/applyCommand';
import type {Command} from '../../../rules/session/Command';
import {noticesBetween, type Notice} from '../../../rules/session/notices';
import type {SessionState} from '../../../rules/session/SessionState';
import type Refusal from '../../../utils/Refusal';

export interface Order {
    userId: string;
    command: Command;
}

/** What one commit does to one session. */
export interface Change {
    before: SessionState;
    /** The same object as `before` when nothing changed. Otherwise its version is one higher. */
    after: SessionState;
    notices: Notice[];
    /** One for each order, in order. */
    refusals: (Refusal | undefined)[];
}

export function planChange(before: SessionState, orders: readonly Order[], now: number): Change {
    let state = before;
    const notices: Notice[] = [];
    const refusals = orders.map(({userId, command}) => {
        const verdict = applyCommand(state, command, {userId, now});
        notices.push(...noticesBetween(state, verdict.state, userId));
        state = verdict.state;
        return verdict.refusal;
    });
    return {before, after: state === before ? before : {...state, version: before.version + 1}, notices, refusals};
}
