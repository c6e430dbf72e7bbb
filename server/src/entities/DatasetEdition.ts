import {Entity, PrimaryColumn} from 'typeorm';

/** One row, to which a trigger gives a new id whenever restaurants are added, changed or retired. */
@Entity('dataset_edition')
export default class DatasetEdition {
    @PrimaryColumn('uuid')
    id!: string;
}
