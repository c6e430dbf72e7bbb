import {clientFrameSchema, clientIdSchema, type ClientFrame, type ServerFrame} from '@noshnod/contract';
import {z} from 'zod';
import {parseInput} from '../utils/parseInput';
import Refusal from '../utils/Refusal';

const identifiedSchema = z.object({clientId: clientIdSchema});

/** A frame that names a `clientId` is refused by it, so that a malformed operation cannot jam a phone's outbox. */
export function readFrame(text: string): ClientFrame | {type: 'unreadable'; reply: ServerFrame} {
    let json: unknown;
    try {
        json = JSON.parse(text);
        return parseInput(clientFrameSchema, json);
    } catch (failure) {
        const error = (failure instanceof Refusal ? failure : new Refusal('invalid_input', 'Send each frame as JSON.'))
            .problem;
        const clientId = identifiedSchema.safeParse(json).data?.clientId;
        return {
            type: 'unreadable',
            reply: clientId
                ? {type: 'answers', answers: [{status: 'refused', clientId, error}]}
                : {type: 'error', error},
        };
    }
}
