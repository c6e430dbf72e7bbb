import type {MigrationInterface, QueryRunner} from 'typeorm';

export default class IndexPositions1799360200000 implements MigrationInterface {
    async up(runner: QueryRunner): Promise<void> {
        await runner.query('CREATE EXTENSION IF NOT EXISTS cube');
        // The same vector as `toVector`. A RETURN body is bound at once, so it survives pg_restore's empty search path.
        await runner.query(`CREATE FUNCTION earth_vector(lat double precision, lon double precision) RETURNS cube
            IMMUTABLE PARALLEL SAFE
            RETURN cube(ARRAY[
                6371.0088 * cosd(lat) * cosd(lon), 6371.0088 * cosd(lat) * sind(lon), 6371.0088 * sind(lat)
            ])`);
        await runner.query(`CREATE INDEX restaurants_by_position ON restaurants
            USING gist (earth_vector(lat, lon)) WHERE NOT retired`);
        await runner.query(`CREATE INDEX rated_restaurants_by_position ON restaurants
            USING gist (earth_vector(lat, lon)) WHERE "avgRating" IS NOT NULL`);
        await runner.query(`CREATE INDEX area_names_by_position ON area_names
            USING spgist (point(lon, lat)) WHERE town IS NOT NULL`);
    }

    async down(runner: QueryRunner): Promise<void> {
        await runner.query('DROP INDEX area_names_by_position, rated_restaurants_by_position, restaurants_by_position');
        await runner.query('DROP FUNCTION earth_vector');
    }
}
