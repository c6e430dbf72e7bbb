import {readFileSync} from 'node:fs';
import {restaurantSchema} from '@noshnod/contract';
import {foldCuisine} from '../../../server/src/rules/cuisines';
import {greatCircleKm} from '../../../server/src/rules/geometry';
import {gapsOf} from '../../../server/src/rules/imports/details';
import {DETAILS} from '../../../server/src/rules/imports/Place';
import {SAMPLE_FILE} from '../../../server/src/services/imports/loadSample';

const sample = JSON.parse(readFileSync(SAMPLE_FILE, 'utf8'));

test('the sample is about 6,000 places that fit the contract, with folded cuisines', () => {
    expect(restaurantSchema.partial().array().parse(sample).length).toBeCloseTo(6000, -3);
    const cuisines = [...new Set(sample.flatMap(place => place.cuisine))];
    expect(cuisines.map(foldCuisine)).toEqual(cuisines);
});

test('its phone numbers and sites are in the ranges reserved for fiction', () => {
    const outside = (field, pattern) => sample.filter(place => place[field] && !pattern.test(place[field]));
    expect(outside('phone', /^\+1 \d{3} 555 01\d\d$/)).toEqual([]);
    expect(outside('website', /^https:\/\/\w+\.example\.com\//)).toEqual([]);
    expect(outside('menuUrl', /^https:\/\/\w+\.example\.com\//)).toEqual([]);
});

test('it has every kind of gap', () => {
    expect(new Set(sample.flatMap(gapsOf))).toEqual(new Set(DETAILS));
});

test.each([
    ['02134', 42.3535, -71.1329],
    ['02110', 42.3576, -71.0514],
    ['10001', 40.7484, -73.9967],
    ['11215', 40.6669, -73.9828],
    ['94110', 37.7509, -122.4153],
    ['40222', 38.2674, -85.6237],
])('it fills a deck within 5 km of %s', (_, lat, lon) => {
    const near = sample.filter(place => greatCircleKm(place, {lat, lon}) <= 5);
    expect(new Set(near.map(place => place.chainKey)).size).toBeGreaterThan(60);
});
