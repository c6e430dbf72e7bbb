import type Link from './Link';

// PostgreSQL's ReadyForQuery message, with the status "not in a transaction".
const READY_AND_IDLE = 'Z\0\0\0\x05I';

const replyTo =
    (request: string) =>
    (reply: Buffer, link: Link): boolean =>
        link.lastRequest.includes(request) && reply.includes(READY_AND_IDLE);

export const confirmsTransaction = replyTo('COMMIT');

/** Operations are mostly stored by a statement that commits by itself. */
export const confirmsOperations = replyTo('"clientId":');
