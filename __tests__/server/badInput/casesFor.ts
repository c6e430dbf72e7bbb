import {routes, takesBody} from '@noshnod/contract';
import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import uniqBy from 'lodash/uniqBy';
import {schemaOf} from '../../support/soundInput';
import {oddValues, SEED} from './oddValues';

const toText = value => (typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value)));

/** A value as the server will read it, since an address holds only text. */
function onArrival(route, field, value) {
    if (route?.path.includes(`:${field}`)) {
        return toText(value) || '-';
    }
    if (!route || takesBody(route)) {
        return value;
    }
    const texts = [value ?? []].flat().map(toText);
    return texts.length > 1 ? texts : texts[0];
}

/**
 * Changes to the sound input of a route or frame. `refused` has one for each way in which a field can fail its schema.
 * `accepted` has every odd value that passes, alone and then mixed with the other fields' at random.
 */
export function casesFor(name, sound) {
    const tried = mapValues(schemaOf(name).shape, (schema, field) =>
        oddValues(schema, sound[field])
            .map(value => onArrival(routes[name], field, value))
            .map(value => ({field, value, fault: schema.safeParse(value).error?.message})),
    );
    const all = Object.values(tried).flat();
    const toChange = ({field, value}) => ({[field]: value});
    const passing = mapValues(tried, (values, field) =>
        fc.constantFrom(sound[field], ...values.filter(({fault}) => !fault).map(({value}) => value)),
    );
    return {
        refused: uniqBy(all, ({field, fault}) => field + fault)
            .filter(({fault}) => fault)
            .map(toChange),
        accepted: uniqBy(
            [
                ...all.filter(({fault}) => !fault).map(toChange),
                ...fc.sample(fc.record(passing, {requiredKeys: []}), {seed: SEED, numRuns: 10}),
            ],
            change => JSON.stringify(change),
        ),
    };
}
