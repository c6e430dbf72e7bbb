import {Column, Entity, Index, PrimaryColumn} from 'typeorm';

/** One name of a town, ZIP code or neighborhood. Each repeats its area's facts, so that a search needs no join. */
@Entity('area_names')
@Index('area_names_by_position', {synchronize: false})
export default class AreaName {
    /** The name, folded by `toKey`. Byte order lets its index find prefixes. */
    @PrimaryColumn('text', {collation: 'C'})
    key!: string;

    /** Tells this area from every other. */
    @PrimaryColumn('text', {collation: 'C'})
    label!: string;

    /** The name is not the one in the label, as München is not in "Munich, Germany". */
    @Column('boolean')
    isAlias!: boolean;

    @Column('double precision')
    lat!: number;

    @Column('double precision')
    lon!: number;

    /** Nominal for ZIP codes and neighborhoods. */
    @Column('integer')
    population!: number;

    /** GeoNames' code of the state or province, such as `US.MA`. */
    @Column('text')
    stateId!: string;

    /** What to call a location near here. Set on one name of each area that can stand for its surroundings. */
    @Column('text', {nullable: true})
    town!: string | null;

    /** The map node of an imported neighborhood. Null in the bundled gazetteer. */
    @Index({where: '"nodeId" IS NOT NULL'})
    @Column('text', {nullable: true})
    nodeId!: string | null;
}
