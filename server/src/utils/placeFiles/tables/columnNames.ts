import memoize from 'lodash/memoize';

/** The map's own keys that matter here. A column may spell one in any way: `addr:street`, `ADDR_STREET`. */
const MAP_KEYS = `
    name:en brand disused abandoned end_date disused:amenity abandoned:amenity was:amenity addr:place
    contact:phone mobile contact:mobile contact:website url place alt_name short_name
    shop leisure tourism highway railway natural landuse boundary`;

/** What else a column may be called, best first. Shapefiles cut names to ten characters. */
const OTHER_NAMES: Record<string, string> = {
    name: 'restaurant_name business_name place_name dba',
    // Names only in someone's own list: on the map, `restaurant=yes` means something else.
    title: 'restaurant business venue',
    lat: '@lat latitude y point_y',
    lon: '@lon longitude lng long x point_x',
    lat_lon: 'lat_lng lat_long latitude_longitude coordinates',
    wkt: 'geometry geom the_geom',
    osm_id: 'full_id @id',
    osm_way_id: '',
    osm_type: '@type element element_type',
    id: '',
    feature_id: '',
    geometry_type: '',
    amenity: 'fclass',
    category: 'categories kind type',
    cuisine: 'cuisines cuisine_type cuisine_description food food_type',
    price: 'price_level price_range price_tier',
    status: 'business_status',
    phone: 'phone_number telephone tel',
    website: 'web homepage website_url',
    'website:menu': 'menu_url contact:menu menu_link menu',
    opening_hours: 'opening_ho hours open_hours opening_times',
    'addr:full': 'address full_address street_address',
    'addr:housenumber': 'addr_house addr_housen house_number',
    'addr:street': 'addr_stree street',
    'addr:city': 'city town',
    'addr:state': 'state addr:province province',
    'addr:postcode': 'addr_postc addr_postco postcode postal_code zip zip_code',
    'diet:vegetarian': 'diet_veget vegetarian',
    'diet:vegan': 'vegan',
    'diet:halal': 'halal',
    'diet:kosher': 'diet_koshe kosher',
    'diet:gluten_free': 'diet_glute gluten_free',
};

interface Column {
    key: string;
    /** Of two columns with one key, the lower rank is believed. */
    rank: number;
}

const fold = (heading: string): string => heading.toLowerCase().replace(/\([^()]*\)|[^a-z\d@]/g, '');

const columnByName = new Map<string, Column>(
    [...MAP_KEYS.trim().split(/\s+/), ...Object.keys(OTHER_NAMES)].flatMap(key =>
        [key, ...(OTHER_NAMES[key]?.match(/\S+/g) ?? [])].map((name, rank) => [fold(name), {key, rank}]),
    ),
);

export const columnNamed = memoize((heading: string) => columnByName.get(fold(heading)));
