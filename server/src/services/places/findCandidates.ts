import {LRUCache} from 'lru-cache';
import type {DataSource, SelectQueryBuilder} from 'typeorm';
import Restaurant from '../../entities/Restaurant';
import {LISTING_FIELDS, type Candidate, type Listing} from '../../rules/candidates/Candidate';
import {chordKm, chordToArcKm, toVector, type Point, type Vector} from '../../rules/geometry';
import {takeTurn} from '../../utils/scheduling/turns';

/** The listings in one cube of a grid that fills space. */
type Cell = {place: Listing; vector: Vector}[];

const CELL_KM = 40;
/** Covers the difference between PostgreSQL's trigonometry and ours. */
const MARGIN_KM = 0.001;

const snap = (coordinate: number): number => Math.round(coordinate / CELL_KM) * CELL_KM;

function selectAround(db: DataSource, middle: Vector, reachKm: number): SelectQueryBuilder<Restaurant> {
    return db
        .createQueryBuilder(Restaurant, 'place')
        .where('earth_vector(lat, lon) <@ cube_enlarge(cube(CAST(:middle AS float8[])), :reach, 3)', {
            middle,
            reach: reachKm + MARGIN_KM,
        });
}

async function loadCell(db: DataSource, middle: Vector): Promise<Cell> {
    const places = await selectAround(db, middle, CELL_KM / 2)
        .select(LISTING_FIELDS.map(field => `"${field}"`))
        .andWhere('NOT retired')
        .getRawMany<Listing>();
    return places
        .map(place => ({place, vector: toVector(place)}))
        .filter(({vector}) => vector.every((coordinate, axis) => snap(coordinate) === middle[axis]));
}

// A search may look at every place in a city. Keys name the dataset's edition, so no entry is ever out of date.
const cells = new LRUCache<string, Cell, () => Promise<Cell>>({
    maxSize: 250_000,
    sizeCalculation: cell => cell.length + 1,
    fetchMethod: (_key, _stale, {context: load}) => load(),
    ignoreFetchAbort: true,
});

function listCellMiddles([x, y, z]: Vector, radiusKm: number): Vector[] {
    const along = (coordinate: number): number[] => [
        ...new Set([coordinate - radiusKm, coordinate, coordinate + radiusKm].map(snap)),
    ];
    return along(x).flatMap(cellX => along(y).flatMap(cellY => along(z).map((cellZ): Vector => [cellX, cellY, cellZ])));
}

/** Changes with every import. */
export async function readEdition(db: DataSource): Promise<string> {
    const [edition] = await db.query<[{id: string}]>('SELECT id FROM dataset_edition');
    return edition.id;
}

async function findCells(db: DataSource, edition: string, origin: Vector, radiusKm: number): Promise<Cell[]> {
    const found: Cell[] = [];
    // One at a time, which leaves the pool's other connections to swipes.
    for (const middle of listCellMiddles(origin, radiusKm)) {
        found.push(await cells.forceFetch(`${edition} ${middle}`, {context: () => loadCell(db, middle)}));
    }
    return found;
}

async function findRatings(db: DataSource, origin: Vector, radiusKm: number): Promise<Map<string, number>> {
    const rated = await selectAround(db, origin, radiusKm)
        .select(['id', '"avgRating"'])
        .andWhere('"avgRating" IS NOT NULL')
        .getRawMany<{id: string; avgRating: number}>();
    return new Map(rated.map(({id, avgRating}) => [id, avgRating]));
}

/** Every place within a radius of at most 40 km, in no order. Without `withRatings`, all of them seem unrated. */
export async function findCandidates(
    db: DataSource,
    edition: string,
    center: Point,
    radiusKm: number,
    {withRatings}: {withRatings: boolean},
): Promise<Candidate[]> {
    const origin = toVector(center);
    const [nearbyCells, ratings] = await Promise.all([
        findCells(db, edition, origin, radiusKm),
        withRatings ? findRatings(db, origin, radiusKm) : undefined,
    ]);
    await takeTurn();
    const candidates: Candidate[] = [];
    for (const cell of nearbyCells) {
        for (const {place, vector} of cell) {
            const chord = chordKm(origin, vector);
            const distanceKm = chord > radiusKm ? Infinity : chordToArcKm(chord);
            if (distanceKm <= radiusKm) {
                candidates.push({place, distanceKm, avgRating: ratings?.get(place.id) ?? null});
            }
        }
    }
    return candidates;
}
