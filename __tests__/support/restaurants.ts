import Restaurant from '../../server/src/entities/Restaurant';

/** The middle of ZIP code 02134, in Boston. */
export const CENTER = {lat: 42.3535, lon: -71.1329};

/** The point this many kilometers north of another. */
export function northOf(point, km) {
    return {lat: point.lat + km / 111.195, lon: point.lon};
}

let invented = 0;

export function inventRestaurant(overrides = {}) {
    const number = String(++invented).padStart(5, '0');
    const name = overrides.name ?? `Diner ${number}`;
    return {
        id: `test/${number}`,
        name,
        chainKey: name.toLowerCase(),
        kind: 'restaurant',
        ...CENTER,
        cuisine: [],
        diets: [],
        priceLevel: null,
        phone: null,
        website: null,
        menuUrl: null,
        openingHours: null,
        address: null,
        avgRating: null,
        ratingCount: 0,
        isSample: false,
        retired: false,
        ...overrides,
    };
}

/** Stores invented places, given as a count or as a list of overrides. Each lies 10 m further from `center`. */
export async function insertRestaurants(db, places, center = CENTER) {
    const overrides = typeof places === 'number' ? Array(places).fill({}) : places;
    const restaurants = overrides.map((fields, index) =>
        inventRestaurant({...northOf(center, (index + 1) / 100), ...fields}),
    );
    await db.manager.save(Restaurant, restaurants, {chunk: 1000, reload: false});
    return restaurants;
}
