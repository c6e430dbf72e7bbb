import {timings} from '@noshnod/contract';
import Refusal from '../../utils/Refusal';
import {countAgain, drop, takeOver} from './absences';
import {sendMessage} from './chatting';
import type {Command, Origin} from './Command';
import {decide, draw} from './deciding';
import {end, expireIfDue, redeal, replace, start} from './lifecycle';
import {add, askToJoin, leave} from './roster';
import type {SessionState} from './SessionState';
import {swipe, undo} from './swiping';

interface Verdict {
    /** The same object when nothing changed, as after a replay. A refused command can still find a session expired. */
    state: SessionState;
    refusal?: Refusal;
}

/** The one rule function. Every change to a session goes through it, and rows and events follow from its result. */
export function applyCommand(stored: SessionState, command: Command, origin: Origin): Verdict {
    const state = expireIfDue(stored, origin.now);
    try {
        const next = carryOut(state, command, origin);
        return {state: next === state ? state : noteActivity(next, command, origin)};
    } catch (error) {
        if (error instanceof Refusal) {
            return {state, refusal: error};
        }
        throw error;
    }
}

function noteActivity(state: SessionState, {type}: Command, {userId, now}: Origin): SessionState {
    return {
        ...state,
        hostActiveAt: userId === state.hostId ? now : state.hostActiveAt,
        endsAt: type === 'swipe' && !state.decision ? now + timings.sessionIdleMs : state.endsAt,
    };
}

function carryOut(state: SessionState, command: Command, origin: Origin): SessionState {
    switch (command.type) {
        case 'swipe':
            return swipe(state, command, origin);
        case 'undo':
            return undo(state, command, origin);
        case 'chat.send':
            return sendMessage(state, command, origin);
        case 'start':
            return start(state, command, origin);
        case 'redeal':
            return redeal(state, command, origin);
        case 'askToJoin':
            return askToJoin(state, origin);
        case 'add':
            return add(state, command, origin);
        case 'leave':
            return leave(state, origin);
        case 'drop':
            return drop(state, command, origin);
        case 'countAgain':
            return countAgain(state, command, origin);
        case 'takeOver':
            return takeOver(state, origin);
        case 'decide':
            return decide(state, command, origin);
        case 'draw':
            return draw(state, command, origin);
        case 'end':
            return end(state, origin);
        case 'replace':
            return replace(state, origin);
        case 'tick':
            return state;
    }
}
