import type {RouteInput, RouteName, RouteReply, routes} from '@noshnod/contract';
import type {Caller} from '../services/accounts/authenticate';
import type {Context} from '../services/Context';

interface Visitor {
    /** The client's network address. */
    address: string;
}

type Handler<Name extends RouteName> = (
    context: Context,
    input: RouteInput<Name>,
    caller: (typeof routes)[Name] extends {isPublic: true} ? Visitor : Visitor & Caller,
) => Promise<string extends keyof RouteReply<Name> ? void : RouteReply<Name>>;

/** One handler for each route of a table in the contract. A route whose reply is empty returns nothing. */
export type Handlers<Table> = {[Name in keyof Table & RouteName]: Handler<Name>};
