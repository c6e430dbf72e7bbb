import type {Operation} from '@noshnod/contract';

/** A member about to take part, with the candidates that they have hidden. */
export interface Entrant {
    userId: string;
    hiddenIds: readonly string[];
}

export interface Deal {
    candidateIds: readonly string[];
    entrants: readonly Entrant[];
}

/** Every way in which a session can change. */
export type Command =
    | Operation
    | ({type: 'start'} & Deal)
    | ({type: 'redeal'; favoritesFirst: boolean} & Deal)
    | {type: 'askToJoin'}
    | {type: 'add'; entrants: readonly Entrant[]}
    | {type: 'leave'}
    | {type: 'drop'; userIds: readonly string[]}
    | {type: 'countAgain'; userIds: readonly string[]}
    | {type: 'takeOver'}
    | {type: 'decide'; restaurantId: string}
    // `roll` is random, from 0 up to 1. `hiddenIds` are what the participants have hidden by now, in any session.
    | {type: 'draw'; roll: number; hiddenIds: readonly string[]}
    | {type: 'end'}
    // Ending it to start another, which anyone who could take over may do.
    | {type: 'replace'}
    // Asks for nothing, so only the passing of time can change the session.
    | {type: 'tick'};

export type CommandOf<Type extends Command['type']> = Extract<Command, {type: Type}>;

/** Who gives a command, and when the server takes it up. */
export interface Origin {
    userId: string;
    now: number;
}

/** Gives the commands that no user does. */
export const THE_SERVER = 'server';
