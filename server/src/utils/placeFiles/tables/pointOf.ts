import type {Point} from '../../../rules/geometry';
import middleOf from '../middleOf';
import type {Tags} from '../OutsideRecord';

const DEGREES = /^'?([-+]?)(\d*\.?\d+(?:e[-+]?\d+)?)(?:°(?:([\d.]+)['′])?(?:([\d.]+)(?:"|′′))?)?([nsew]?)$/;

/** NaN unless it is like `-71.05`, `−71,05`, `71.05° W` or `71°03'00"W`. */
function readDegrees(text = ''): number {
    const plain = text.normalize('NFKC').toLowerCase().replace(/\s/g, '').replace(',', '.').replace(/[−–]/, '-');
    const [, sign, degrees, minutes = 0, seconds = 0, side] = plain.match(DEGREES) ?? [];
    const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
    return sign === '-' || side === 's' || side === 'w' ? -size : size;
}

export default function pointOf({lat, lon, lat_lon: pair, wkt = ''}: Tags): Point | undefined {
    if (lat || lon) {
        return {lat: readDegrees(lat), lon: readDegrees(lon)};
    }
    if (pair) {
        const halves = pair.replace(/[()]/g, '').split(pair.includes('.') ? /[,;\s]+/ : /,?[;\s]+/);
        return {lat: readDegrees(halves[0]), lon: readDegrees(halves[1])};
    }
    const positions = wkt.matchAll(/[(,]\s*(-?[\d.]+) (-?[\d.]+)/g);
    return middleOf(Array.from(positions, ([, x, y]) => ({lat: Number(y), lon: Number(x)})));
}
