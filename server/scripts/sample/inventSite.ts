import type {Place} from '../../src/rules/imports/Place';
import {readStateZips} from '../gazetteer/sources';
import {labelEnding} from '../gazetteer/states';
import type {City} from './cities';

const STREET_NAMES = `Alder Aspen Bellamy Birchmont Cannery Carriage Chandler Corliss Dunmore Elmhurst Fenwick Garnet
    Hawthorn Juniper Kestrel Larch Linden Marlow Orchard Quarry Rowan Sycamore Tanner Thistle Wheeler`.split(/\s+/);
const METERS_PER_DEGREE = 111_200;

const centerByZip = new Map(readStateZips().map(zip => [zip.code, zip]));

/** A point close to the real center of one of a city's ZIPs, and so on land, with an invented street address. */
export default function inventSite(chance: Chance.Chance, city: City): Pick<Place, 'lat' | 'lon' | 'address'> {
    const zip = chance.pickone([...city.zips, ...city.waterfrontZips]);
    const center = centerByZip.get(zip);
    if (!center) {
        throw new Error(`${zip} is not a ZIP code.`);
    }
    const reachMeters = city.waterfrontZips.includes(zip) ? 120 : 600;
    const degrees = (reachMeters / METERS_PER_DEGREE) * Math.sqrt(chance.floating({min: 0.05, max: 1}));
    const bearing = chance.floating({min: 0, max: 2 * Math.PI});
    const street = `${chance.pickone(STREET_NAMES)} ${chance.pickone(['Street', 'Avenue'])}`;
    return {
        lat: Number((center.lat + degrees * Math.cos(bearing)).toFixed(5)),
        lon: Number((center.lon + (degrees * Math.sin(bearing)) / Math.cos((center.lat * Math.PI) / 180)).toFixed(5)),
        address: `${chance.integer({min: 2, max: 980})} ${street}, ${center.name}, ${labelEnding(center.stateId)} ${zip}`,
    };
}
