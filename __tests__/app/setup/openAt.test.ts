import {Settings} from 'luxon';
import {nameOfOtherZone, openAtChoices, suggestOpenAt} from '../../../src/entities/setup/openAt';

const NEW_YORK = 'America/New_York';
const TEN_PAST_NOON = Date.parse('2027-01-08T12:10:00-05:00');
const DINNER = '2027-01-09T00:00:00.000Z';

Settings.defaultZone = NEW_YORK;

test("the choices are the half hours of the next 24 hours, on the area's clocks", () => {
    const choices = openAtChoices(DINNER, TEN_PAST_NOON, 'America/Los_Angeles');
    expect(choices).toHaveLength(48);
    expect([choices[0].label, choices[47].label]).toEqual(['9:30 AM today', '9:00 AM tomorrow']);
});

test('they are round times in a zone that is 45 minutes off the hour', () => {
    expect(openAtChoices(DINNER, TEN_PAST_NOON, 'Asia/Kathmandu')[0].label).toBe('11:00 PM today');
});

test('they skip the hour that daylight saving skips', () => {
    const choices = openAtChoices('2027-03-14T16:00:00.000Z', Date.parse('2027-03-14T01:20:00-05:00'), NEW_YORK);
    expect([choices[0].label, choices[1].label]).toEqual(['1:30 AM today', '3:00 AM today']);
});

test.each([
    ['any', DINNER],
    ['dinner', DINNER],
    ['breakfast', '2027-01-09T14:00:00.000Z'],
    ['lunch', '2027-01-09T17:00:00.000Z'],
])('for the meal type "%s", the time starts at its next usual hour', (mealType, expected) => {
    expect(suggestOpenAt(mealType, TEN_PAST_NOON, NEW_YORK)).toBe(expected);
});

test("the area's time zone is named only when its clocks differ from the phone's", () => {
    expect(nameOfOtherZone('America/Los_Angeles', TEN_PAST_NOON)).toBe('Los Angeles time');
    expect(nameOfOtherZone('America/Toronto', TEN_PAST_NOON)).toBeNull();
});

test("a zone that the phone does not know is taken to be the phone's own", () => {
    expect(nameOfOtherZone('Europe/Renamed', TEN_PAST_NOON)).toBeNull();
    expect(suggestOpenAt('dinner', TEN_PAST_NOON, 'Europe/Renamed')).toBe('2027-01-09T00:00:00.000Z');
});
