import openContext from '../openContext';
import type {Context} from '../services/Context';
import createSocketPushSender from '../services/notifications/createSocketPushSender';
import type {ServerOptions} from '../startServer';
import {systemClock} from '../utils/clock';
import {readSettings} from '../utils/settings';

/** A push vendor's sender would be handed in here. */
export function productionOptions(): ServerOptions {
    return {settings: readSettings(process.env), clock: systemClock, createPushSender: createSocketPushSender};
}

/** Runs an operator's command. Phones hear of its changes through the servers that are running. */
export async function withContext(command: (context: Context) => Promise<void>): Promise<void> {
    const {context, close} = await openContext(productionOptions());
    try {
        await command(context);
    } finally {
        await close();
    }
}
