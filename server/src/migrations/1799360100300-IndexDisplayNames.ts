import type {MigrationInterface, QueryRunner} from 'typeorm';

const FOLDED_NAME = `lower(regexp_replace(normalize("displayName", NFKD), '[\\u0300-\\u036f]', '', 'g'))`;

export default class IndexDisplayNames1799360100300 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('CREATE EXTENSION IF NOT EXISTS pg_trgm');
        await queryRunner.query(`CREATE INDEX users_by_name_start ON users ((${FOLDED_NAME}) COLLATE "C")`);
        await queryRunner.query(`CREATE INDEX users_by_name_part ON users USING gin ((${FOLDED_NAME}) gin_trgm_ops)`);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP INDEX users_by_name_start, users_by_name_part');
    }
}
