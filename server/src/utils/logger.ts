import {DatabaseError} from 'pg';
import pino, {type DestinationStream, type Logger} from 'pino';
import {TypeORMError} from 'typeorm';
import {isOutage} from './isOutage';
import type {Settings} from './settings';

// The messages of these quote what they were given, which may be what a user typed.
const QUOTING_ERRORS = [DatabaseError, TypeORMError, SyntaxError];

/** Keeps only what is known to be safe: an error's other fields hold query parameters, rows and request bodies. */
export function describeError(thrown: unknown): object {
    const error: Partial<DatabaseError> = Object(thrown);
    const {name, message = '', code, table, constraint, stack = ''} = error;
    const mayQuote = QUOTING_ERRORS.some(kind => error instanceof kind) && !isOutage(error);
    return {
        type: name,
        message: mayQuote ? undefined : message,
        code,
        table,
        constraint,
        stack: stack.replace(message, '').match(/(?<=^ +)at .*/gm),
    };
}

export function createLogger(settings: Settings, destination?: DestinationStream): Logger {
    return pino({level: settings.LOG_LEVEL, serializers: {err: describeError}}, destination);
}
