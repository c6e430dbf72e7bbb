import {isUtf8} from 'node:buffer';
import {limits} from '@noshnod/contract';
import express, {type RequestHandler} from 'express';
import Refusal from '../../utils/Refusal';

const MAX_DEPTH = 8;
const [QUOTE, BACKSLASH, OPEN_BRACE, OPEN_BRACKET, CLOSE_BRACE, CLOSE_BRACKET] = Buffer.from('"\\{[}]');

export const tooLarge = (): Refusal => new Refusal('too_large', 'That is too large to send. Try something smaller.');

function endOfString(body: Buffer, start: number): number {
    // A photo is megabytes without an escaped quote, which a native search crosses far faster than the loop.
    const firstQuote = body.indexOf('"', start + 1);
    let at = firstQuote > 0 && body[firstQuote - 1] !== BACKSLASH ? firstQuote : start + 1;
    while (at < body.length && body[at] !== QUOTE) {
        at += body[at] === BACKSLASH ? 2 : 1;
    }
    return at;
}

/** JSON.parse cannot be interrupted. One long string is quick for it, but megabytes of structure stall the server. */
function checkStructure(body: Buffer): void {
    let depth = 0;
    let structureBytes = 0;
    for (let at = 0; at < body.length; at++) {
        const byte = body[at];
        if (byte === QUOTE) {
            at = endOfString(body, at);
        } else if (byte === OPEN_BRACE || byte === OPEN_BRACKET) {
            depth++;
        } else if (byte === CLOSE_BRACE || byte === CLOSE_BRACKET) {
            depth--;
        }
        if (depth > MAX_DEPTH) {
            throw new Refusal('invalid_input', `Nest JSON at most ${MAX_DEPTH} levels deep.`);
        }
        if (++structureBytes > limits.bodyBytes) {
            throw tooLarge();
        }
    }
}

export function readJsonBody(maxBytes: number): RequestHandler {
    const parse = express.json({
        limit: maxBytes,
        inflate: false,
        // Otherwise a body without a content type would be ignored, and its changes lost without a word.
        type: () => true,
        verify(_request, _response, body, charset) {
            if (charset !== 'utf-8' || !isUtf8(body)) {
                throw new Refusal('invalid_input', 'Send the body as UTF-8.');
            }
            checkStructure(body);
        },
    });
    return (request, response, next) => {
        // Express would refuse this too, but only after waiting for the whole upload.
        if (Number(request.get('content-length')) > maxBytes) {
            throw tooLarge();
        }
        parse(request, response, next);
    };
}
