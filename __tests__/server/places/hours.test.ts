import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import fc from 'fast-check';
import {DateTime} from 'luxon';
import {isOpenAt, scheduleOf} from '../../../server/src/rules/hours/weeklyHours';
import {inventRestaurant} from '../../support/restaurants';

const BOSTON = {lat: 42.35, lon: -71.13, zone: 'America/New_York'};
const BERLIN = {lat: 52.52, lon: 13.4, zone: 'Europe/Berlin'};
const EDINBURGH = {lat: 55.95, lon: -3.19, zone: 'Europe/London'};
const KATHMANDU = {lat: 27.7, lon: 85.32, zone: 'Asia/Kathmandu'};

function statusAt(openingHours, localTime, {zone, ...point} = BOSTON) {
    const time = DateTime.fromISO(localTime, {zone}).toJSDate();
    return isOpenAt(inventRestaurant({openingHours, ...point}), time, time);
}

const scheduleAt = (openingHours, instant) => scheduleOf(inventRestaurant({openingHours}), new Date(instant));
const toIso = intervals => intervals.map(interval => interval.map(time => new Date(time).toISOString().slice(0, 16)));

beforeEach(() => ['error', 'warn', 'log'].forEach(method => jest.spyOn(console, method)));
afterEach(() => {
    expect([console.error, console.warn, console.log].flatMap(spy => spy.mock.calls)).toEqual([]);
    jest.restoreAllMocks();
});

// January 9, 2027 is a Saturday.
describe('hours past midnight mean what the sign on the door means', () => {
    test.each([
        ['Fr 11:00-02:00; Sa 10:00-22:00', '01:00', true],
        ['Fr 11:00-02:00; Sa 10:00-22:00', '02:00', false],
        ['Fr 11:00-26:00; Sa off', '01:59', true],
        ['Fri 11am-2am; Sat 10am-10pm', '01:00', true],
        ['Mo-Su 10:00-02:00; Fr 10:00-22:00', '01:00', false],
        ['Mo-Su 10:00-02:00; Fr 10:00-24:00', '01:00', false],
        ['Mo-Su 10:00-02:00; Fr off', '01:00', false],
        ['Mo-Th 17:00-01:00, Fr 11:00-14:00,17:00-03:00, Sa 17:00-02:00', '02:30', true],
        ['Fr 18:00-00:00', '00:00', false],
        ['Mo-Su 00:00-00:00', '03:00', true],
        ['24/7', '03:00', true],
    ])('"%s" on Saturday at %s: %s', (text, time, isOpen) => {
        expect(statusAt(text, `2027-01-09T${time}`)).toBe(isOpen);
    });
});

test('a later rule overrides an earlier one for its days, or closes part of them', () => {
    expect(statusAt('Mo-Su 09:00-22:00; Sa 12:00-15:00', '2027-01-09T10:00')).toBe(false);
    expect(statusAt('Mo-Su 09:00-22:00; 15:00-17:00 off', '2027-01-09T16:00')).toBe(false);
    expect(statusAt('Fr-Mo 09:00-22:00', '2027-01-10T10:00')).toBe(true);
});

test("hours are read in the place's own time zone", () => {
    expect(statusAt('09:00-10:00', '2027-01-09T09:00', KATHMANDU)).toBe(true);
    expect(statusAt('09:00-10:00', '2027-01-09T08:59', KATHMANDU)).toBe(false);
    expect(statusAt('09:00-10:00', '2027-01-09T09:00', BERLIN)).toBe(true);
});

test("holidays are those of the place's country", () => {
    const text = 'Mo-Su 10:00-22:00; PH off';
    expect(statusAt(text, '2027-11-25T12:00', BOSTON)).toBe(false);
    expect(statusAt(text, '2027-11-25T12:00', BERLIN)).toBe(true);
    expect(statusAt(text, '2027-10-03T12:00', BERLIN)).toBe(false);
    expect(statusAt(text, '2027-11-30T12:00', EDINBURGH)).toBe(false);
});

test.each(['Mo-Su,PH 10:00-22:00', 'PH,Mo-Su 10:00-22:00', 'PH off; 10:00-22:00', 'Mo-Su 10:00-22:00, SH off'])(
    'where holidays are not known, the regular hours of "%s" stand',
    text => {
        expect(statusAt(text, '2027-01-09T12:00', KATHMANDU)).toBe(true);
        expect(statusAt(text, '2027-01-09T03:00', KATHMANDU)).toBe(false);
    },
);

test('sunset is the local one', () => {
    expect(statusAt('10:00-sunset', '2027-01-09T16:00')).toBe(true);
    expect(statusAt('10:00-sunset', '2027-01-09T17:00')).toBe(false);
    expect(statusAt('10:00-sunset', '2027-06-21T20:00')).toBe(true);
    expect(statusAt('10:00-sunset', '2027-06-21T21:00')).toBe(false);
});

test.each([null, 'ask the chef', '"Temporarily closed"', 'Mo-Fr 8:80-14:80', 'Mon-Sat 9-5', `${'; '.repeat(60)}x`])(
    'the hours %p are unknown',
    text => {
        expect(statusAt(text, '2027-01-09T12:00')).toBeNull();
        expect(scheduleAt(text, '2027-01-09T12:00Z')).toBeNull();
    },
);

test('hours with no closing time are closed before they open, and no closing time is invented', () => {
    expect(statusAt('Mo-Su 17:00+', '2027-01-09T12:00')).toBe(false);
    expect(statusAt('Mo-Su 17:00+', '2027-01-09T23:00')).toBeNull();
    expect(scheduleAt('Mo-Su 17:00+', '2027-01-09T12:00Z')).toBeNull();
    expect(statusAt('Mo-Su 17:00-22:00+', '2027-01-09T21:00')).toBe(true);
});

test('a likely slip of the twelve-hour clock is not taken for an open night', () => {
    expect(statusAt('Mo-Su 11:00-10:00', '2027-01-09T03:00')).toBeNull();
    expect(statusAt('Mo-Su 11:00-10:00', '2027-01-09T12:00')).toBe(true);
});

test('"closed" is never open', () => {
    expect(scheduleAt('closed', '2027-01-09T12:00Z').intervals).toEqual([]);
});

test("a schedule covers eight days from the area's midnight, with whole nights at both ends", () => {
    const {timeZone, from, until, intervals} = scheduleAt('Fr,Sa 20:00-02:00', '2027-01-10T04:00Z');
    expect(timeZone).toBe('America/New_York');
    expect(toIso([[from, until]])).toEqual([['2027-01-09T05:00', '2027-01-17T05:00']]);
    expect(toIso(intervals)).toEqual([
        ['2027-01-09T01:00', '2027-01-09T07:00'],
        ['2027-01-10T01:00', '2027-01-10T07:00'],
        ['2027-01-16T01:00', '2027-01-16T07:00'],
        ['2027-01-17T01:00', '2027-01-17T07:00'],
    ]);
});

test('a schedule follows the date, and a change to the hours', () => {
    const place = inventRestaurant({openingHours: '24/7'});
    const [saturday, sunday] = [new Date('2027-01-10T04:59Z'), new Date('2027-01-10T05:00Z')];
    expect(scheduleOf(place, saturday).intervals).toHaveLength(1);
    expect(scheduleOf(place, sunday).from).toBe(sunday.getTime());
    expect(scheduleOf({...place, openingHours: 'off'}, sunday).intervals).toEqual([]);
});

test('a night on which the clocks change is an hour shorter or longer', () => {
    const firstNight = instant => toIso(scheduleAt('Sa 20:00-04:00', instant).intervals)[0];
    expect(firstNight('2027-03-13T17:00Z')).toEqual(['2027-03-14T01:00', '2027-03-14T08:00']);
    expect(firstNight('2027-11-06T17:00Z')).toEqual(['2027-11-07T00:00', '2027-11-07T09:00']);
});

test("the server's own time zone changes nothing, even on the night that its clocks skip an hour", async () => {
    const place = inventRestaurant({...BERLIN, openingHours: 'Su 00:30-02:30'});
    const script = `
        const {scheduleOf} = require('./server/src/rules/hours/weeklyHours');
        JSON.stringify(scheduleOf(${JSON.stringify(place)}, new Date('2027-03-13T12:00Z')).intervals)`;
    const {stdout} = await promisify(execFile)(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
        env: {...process.env, TZ: 'America/New_York'},
    });
    expect(toIso(JSON.parse(stdout))).toEqual([['2027-03-13T23:30', '2027-03-14T01:30']]);
});

test('any text gives sorted intervals that never touch, or nothing', () => {
    const pieces = [
        'Mo',
        'Fr-Su',
        'PH',
        'SH',
        'Dec 25',
        'easter',
        'week 54',
        'off',
        '10:00-02:00',
        '08:00-12:00',
        '25:00',
        'sunset',
        '-',
        '+',
        ';',
        ',',
        '||',
        '"',
        '[',
        '\\',
    ];
    const texts = fc.array(fc.constantFrom(...pieces), {minLength: 1, maxLength: 6}).map(chosen => chosen.join(' '));
    fc.assert(
        fc.property(texts, text => {
            const times = scheduleAt(text, '2027-12-22T12:00Z')?.intervals.flat() ?? [];
            expect(times).toEqual([...new Set(times)].sort((first, second) => first - second));
        }),
        {seed: 1, numRuns: 400},
    );
});
