import type {Point} from '../../rules/geometry';

/** The middle of the points' bounding box, as Overpass's `out center` gives it, so that all formats agree. */
export default function middleOf(points: Point[]): Point | undefined {
    const middle = (values: number[]): number =>
        (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;
    return points.length > 1
        ? {lat: middle(points.map(({lat}) => lat)), lon: middle(points.map(({lon}) => lon))}
        : points[0];
}
