import {DateTime} from 'luxon';
import {openStatus, plannedStatus} from '../../../src/entities/places/openStatus';
import {weekHours} from '../../../src/entities/places/weekHours';

const timeZone = 'America/Los_Angeles';

// March 12, 2027 is a Friday, and clocks go forward that Sunday.
const at = dayAndTime => DateTime.fromSQL(`2027-03-${dayAndTime}`, {zone: timeZone}).toMillis();
const scheduleOf = (...spans) => ({
    timeZone,
    from: at('12 00:00'),
    until: at('20 00:00'),
    intervals: spans.map(span => span.split(' to ').map(at)),
});

const bistro = scheduleOf(
    '11 17:00 to 12 01:00',
    '12 11:30 to 12 14:00',
    '12 17:00 to 13 02:00',
    '14 12:00 to 15 00:00',
    '17 09:00 to 17 22:00',
);

describe('open status', () => {
    test.each([
        ['12 00:00', 'open', 'Open until 1 AM'],
        ['12 09:00', 'closed', 'Opens at 11:30 AM'],
        ['12 11:30', 'open', 'Open until 2 PM'],
        ['12 13:15', 'closing', 'Closes soon'],
        ['12 14:00', 'closed', 'Opens at 5 PM'],
        ['12 23:00', 'open', 'Open until 2 AM'],
        ['13 23:30', 'closed', 'Opens tomorrow at noon'],
        ['14 20:00', 'open', 'Open until midnight'],
        ['15 08:00', 'closed', 'Opens Wednesday at 9 AM'],
        ['17 12:00', 'open', 'Open until 10 PM'],
        ['18 12:00', 'closed', 'Closed'],
    ])("on March %s in the place's time zone it is %s: %s", (time, state, text) => {
        expect(openStatus(bistro, at(time))).toEqual({state, text});
    });

    test('a place that never closes says so until the schedule runs out', () => {
        const diner = scheduleOf('12 00:00 to 20 00:00');
        expect(openStatus(diner, at('12 03:00')).text).toBe('Open 24 hours');
        expect(openStatus(diner, at('19 23:50')).text).toBe('Open 24 hours');
    });

    test('a weekly market opens next week, not today', () => {
        const market = scheduleOf('12 08:00 to 12 12:00', '19 08:00 to 19 12:00');
        expect(openStatus(market, at('12 13:00')).text).toBe('Opens next Friday at 8 AM');
    });

    test('it is unknown without hours, and outside the days that they cover', () => {
        expect(openStatus(null, at('12 12:00'))).toBeNull();
        expect(openStatus(bistro, at('11 23:59'))).toBeNull();
        expect(openStatus(bistro, at('20 00:00'))).toBeNull();
    });

    test('a planned meal names its time', () => {
        expect(plannedStatus(bistro, at('12 19:00')).text).toBe('At 7 PM: Open until 2 AM');
        expect(plannedStatus(null, at('12 19:00'))).toBeNull();
    });
});

describe("the week's hours", () => {
    const lines = (schedule, time) =>
        weekHours(schedule, at(time)).map(({day, spans}) => `${day}: ${spans.join(', ')}`);

    test('a late night is listed under the day on which it began', () => {
        expect(lines(bistro, '12 10:00')).toEqual([
            'Today: 11:30 AM – 2 PM, 5 PM – 2 AM',
            'Saturday: Closed',
            'Sunday: Noon – midnight',
            'Monday: Closed',
            'Tuesday: Closed',
            'Wednesday: 9 AM – 10 PM',
            'Thursday: Closed',
        ]);
    });

    test('a stretch of several days is cut at each midnight', () => {
        expect(lines(scheduleOf('12 06:00 to 15 03:00'), '12 10:00').slice(0, 4)).toEqual([
            'Today: 6 AM – midnight',
            'Saturday: Open 24 hours',
            'Sunday: Open 24 hours',
            'Monday: Midnight – 3 AM',
        ]);
    });

    test('days that an old schedule does not cover are left out, not called closed', () => {
        expect(lines(bistro, '18 10:00')).toEqual(['Today: Closed', 'Friday: Closed']);
        expect(lines(bistro, '25 10:00')).toEqual([]);
    });
});
