import type {Diet, EateryKind} from '@noshnod/contract';
import {Check, Column, Entity, Index, PrimaryColumn} from 'typeorm';

@Entity('restaurants')
@Check('"priceLevel" BETWEEN 1 AND 4')
@Index('restaurants_by_position', {synchronize: false})
@Index('rated_restaurants_by_position', {synchronize: false})
export default class Restaurant {
    /** The source's id, such as `node/123`. */
    @PrimaryColumn('text')
    id!: string;

    @Column('text')
    name!: string;

    /** The same for every branch of a chain. */
    @Column('text')
    chainKey!: string;

    @Column('text')
    kind!: EateryKind;

    @Column('double precision')
    lat!: number;

    @Column('double precision')
    lon!: number;

    @Column('text', {array: true})
    cuisine!: string[];

    @Column('text', {array: true})
    diets!: Diet[];

    @Column('smallint', {nullable: true})
    priceLevel!: number | null;

    @Column('text', {nullable: true})
    phone!: string | null;

    @Column('text', {nullable: true})
    website!: string | null;

    @Column('text', {nullable: true})
    menuUrl!: string | null;

    @Column('text', {nullable: true})
    openingHours!: string | null;

    @Column('text', {nullable: true})
    address!: string | null;

    @Column('double precision', {nullable: true})
    avgRating!: number | null;

    @Column('integer', {default: 0})
    ratingCount!: number;

    @Column('boolean', {default: false})
    isSample!: boolean;

    /** It left the dataset: no search finds it, but history still reads it. */
    @Column('boolean', {default: false})
    retired!: boolean;
}
