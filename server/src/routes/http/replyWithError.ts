import {errorStatuses} from '@noshnod/contract';
import type {ErrorRequestHandler} from 'express';
import {isOutage} from '../../utils/database/isOutage';
import RateRefusal from '../../utils/RateRefusal';
import Refusal from '../../utils/Refusal';
import {tooLarge} from './readJsonBody';

function toRefusal(error: {status?: number}): Refusal {
    if (error instanceof Refusal) {
        return error;
    }
    // Express gives a status to the faults that it finds in a request's path and body.
    if (error.status === errorStatuses.too_large) {
        return tooLarge();
    }
    if (error.status && error.status < 500) {
        return new Refusal(
            'invalid_input',
            'The request cannot be read. Check its address, and send its body as plain JSON.',
        );
    }
    if (isOutage(error)) {
        return new Refusal('unavailable', 'Noshnod is unavailable right now. Try again in a moment.');
    }
    return new Refusal('internal', 'Something went wrong on our side. Try again.');
}

export const replyWithError: ErrorRequestHandler = (error, _request, response, _next) => {
    const refusal = toRefusal(error);
    const status = errorStatuses[refusal.code];
    if (status >= 500) {
        response.err = error;
    }
    if (status === errorStatuses.unauthorized) {
        response.set('WWW-Authenticate', 'Bearer');
    }
    if (refusal instanceof RateRefusal) {
        response.set('Retry-After', String(refusal.retryAfterSeconds));
    }
    response.status(status).json({error: refusal.problem});
};
