import type {Person, Restaurant} from '@noshnod/contract';

type NoParams = Record<never, never>;

export type SessionPanel = 'deck' | 'matches' | 'chat';

/** Every screen's name and what it is opened with. `'Groups/New'` is `screens/Groups/New.tsx`. */
export interface ScreenParams {
    'Auth/Boot': NoParams;
    'Auth/SignIn': NoParams;
    'Auth/ResetPassword': {email?: string};
    'Auth/Introduce': NoParams;

    'Home/Show': NoParams;
    'Groups/New': NoParams;
    'Groups/Join': {code?: string};
    'Groups/Show': {groupId: string};
    'Groups/Rename': {groupId: string};
    'Groups/AddFriends': {groupId: string};

    'Sessions/Setup': {groupId: string; editSessionId?: string; replacesSessionId?: string};
    'Sessions/Show': {sessionId: string; panel?: SessionPanel};
    'Sessions/People': {sessionId: string};
    'Sessions/Decision': {sessionId: string};
    /** With `sessionId`, the host of that active session can choose the place from here. */
    'Restaurants/Show': {restaurant: Restaurant; sessionId?: string; canRate?: boolean};

    'History/List': NoParams;
    'History/Group': {groupId: string};
    'History/Show': {sessionId: string};

    'Friends/List': NoParams;
    'Friends/Search': NoParams;
    'People/Report': {person: Person; message?: {sessionId: string; id: number; text: string}};
    'People/Block': {person: Person};

    'Settings/Show': NoParams;
    'Settings/Profile': NoParams;
    'Settings/Password': NoParams;
    'Settings/Hidden': NoParams;
    'Settings/Blocked': NoParams;
    'Settings/About': NoParams;
    'Settings/DeleteAccount': NoParams;
}

export type ScreenName = keyof ScreenParams;

export type Destination = {[Name in ScreenName]: {name: Name; params: ScreenParams[Name]}}[ScreenName];
