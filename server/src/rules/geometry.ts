export interface Point {
    lat: number;
    lon: number;
}

/** Kilometers from the Earth's center along three axes, which spares the poles and the date line any special case. */
export type Vector = [x: number, y: number, z: number];

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

export function toVector({lat, lon}: Point): Vector {
    const fromAxis = EARTH_RADIUS_KM * Math.cos(lat * RADIANS);
    return [
        fromAxis * Math.cos(lon * RADIANS),
        fromAxis * Math.sin(lon * RADIANS),
        EARTH_RADIUS_KM * Math.sin(lat * RADIANS),
    ];
}

/** The straight line through the Earth, which is never longer than the great circle. */
export function chordKm(from: Vector, to: Vector): number {
    return Math.sqrt((from[0] - to[0]) ** 2 + (from[1] - to[1]) ** 2 + (from[2] - to[2]) ** 2);
}

export function chordToArcKm(chord: number): number {
    return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chord / (2 * EARTH_RADIUS_KM)));
}

export function greatCircleKm(from: Point, to: Point): number {
    return chordToArcKm(chordKm(toVector(from), toVector(to)));
}
