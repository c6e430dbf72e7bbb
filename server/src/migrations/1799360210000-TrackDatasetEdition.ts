import type {MigrationInterface, QueryRunner} from 'typeorm';

export default class TrackDatasetEdition1799360210000 implements MigrationInterface {
    async up(runner: QueryRunner): Promise<void> {
        await runner.query('INSERT INTO dataset_edition VALUES (gen_random_uuid())');
        await runner.query(`CREATE FUNCTION renew_dataset_edition() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                UPDATE dataset_edition SET id = gen_random_uuid();
                RETURN NULL;
            END $$`);
        // Ratings change all day and are never cached, so their columns are left out.
        await runner.query(`CREATE TRIGGER renew_dataset_edition
            BEFORE INSERT OR DELETE OR TRUNCATE
            OR UPDATE OF id, "chainKey", kind, lat, lon, cuisine, diets, "priceLevel", "openingHours", retired
            ON restaurants EXECUTE FUNCTION renew_dataset_edition()`);
    }

    async down(runner: QueryRunner): Promise<void> {
        await runner.query('DROP FUNCTION renew_dataset_edition CASCADE');
        await runner.query('DELETE FROM dataset_edition');
    }
}
