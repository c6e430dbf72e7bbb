import * as contract from '@noshnod/contract';
import lowerFirst from 'lodash/lowerFirst';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import Notation from './Notation';
import {itemsOf, readPage, rowsOf, sectionOf} from './readPage';

const {clientFrameSchema, serverFrameSchema, sessionEventSchema, userEventSchema} = contract;
const DESCRIBED_IN_WORDS = ['Id', 'ClientId', 'Instant', 'ErrorCode'];

const page = readPage('api.md');
const types = itemsOf(sectionOf(page, 'Types'));
const exported = {...contract, errorCodeSchema: contract.problemSchema.shape.code};
const schemas = mapValues(types, (_, name) => exported[`${lowerFirst(name)}Schema`]);
const notation = new Notation(schemas);

const fieldsOf = ({shape}, except = []) => notation.fields(omit(shape, except)).replace(/^{}$/, '');

test('every route is listed with its method, path, need for a token, input and reply', () => {
    const listed = rowsOf(sectionOf(page, 'Routes')).map(([name, request, who, input, reply]) => [
        name,
        {request, isPublic: who === 'Anyone', input, reply},
    ]);
    expect(Object.fromEntries(listed)).toEqual(
        mapValues(contract.routes, ({method, path, isPublic = false, input, reply}) => ({
            request: `${method} ${path}`,
            isPublic,
            input: fieldsOf(input, path.match(/(?<=:)\w+/g) ?? []),
            reply: fieldsOf(reply),
        })),
    );
});

test('every type is spelled out as its schema has it', () => {
    expect(omit(types, DESCRIBED_IN_WORDS)).toEqual(
        mapValues(omit(schemas, DESCRIBED_IN_WORDS), schema => notation.define(schema)),
    );
});

test.each([
    ['Client frames', clientFrameSchema.options],
    ['Server frames', serverFrameSchema.options.filter(frame => !userEventSchema.options.includes(frame))],
    ['Account events', userEventSchema.options],
    ['Session events', sessionEventSchema.options],
])('%s are all listed, with their fields', (title, frames) => {
    const expected = frames.map(frame => [frame.shape.type.value, fieldsOf(frame, ['type'])]);
    expect(itemsOf(sectionOf(page, title))).toEqual(Object.fromEntries(expected));
});

test.each([
    ['Close codes', contract.closeCodes],
    ['Errors', contract.errorStatuses],
    ['Limits', {...contract.limits, ...contract.timings}],
])('%s are all listed, with their numbers', (title, numbers) => {
    const listed = rowsOf(sectionOf(page, title)).map(([name, number]) => [name, Number(number.replaceAll(',', ''))]);
    expect(Object.fromEntries(listed)).toEqual(numbers);
});

test('the socket’s example has the right path, and frames that the contract takes', () => {
    const section = sectionOf(page, 'The socket');
    const frames = [...section.matchAll(/^([→←]) ({.*(?:\n .*)*)/gm)];
    expect(section).toContain(`\`${contract.SOCKET_PATH}\``);
    expect(frames).not.toEqual([]);
    for (const [, arrow, text] of frames) {
        const frame = JSON.parse(text);
        expect((arrow === '→' ? clientFrameSchema : serverFrameSchema).parse(frame)).toMatchObject(frame);
    }
});
