import type {AreaKind, Diet, MealType, SessionStatus, Sort} from '@noshnod/contract';
import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import Group from './Group';
import User from './User';

@Entity('sessions')
@Index('one_active_session_per_group', ['groupId'], {unique: true, where: `status = 'active'`})
@Index(['groupId', 'startedAt'])
export default class Session {
    @PrimaryGeneratedColumn('uuid')
    id!: string;

    @Column('uuid')
    @ForeignKey(() => Group, {onDelete: 'CASCADE'})
    groupId!: string;

    @Column('uuid')
    @ForeignKey(() => User)
    hostId!: string;

    @Column('text')
    status!: SessionStatus;

    /** Raised by every commit that changes the session. */
    @Column('integer', {default: 0})
    version!: number;

    @Column('text')
    areaKind!: AreaKind;

    @Column('text')
    areaLabel!: string;

    @Column('double precision')
    centerLat!: number;

    @Column('double precision')
    centerLon!: number;

    @Column('text')
    timeZone!: string;

    @Column('smallint')
    radiusKm!: number;

    @Column('text', {array: true})
    cuisines!: string[];

    @Column('text', {array: true})
    diets!: Diet[];

    @Column('smallint', {array: true})
    priceLevels!: number[];

    @Column('double precision', {nullable: true})
    minRating!: number | null;

    @Column('double precision', {nullable: true})
    maxDistanceKm!: number | null;

    @Column('boolean')
    openNow!: boolean;

    @Column('timestamptz', {nullable: true})
    openAt!: Date | null;

    @Column('boolean')
    somewhereNew!: boolean;

    @Column('text')
    sort!: Sort;

    @Column('boolean')
    favoritesFirst!: boolean;

    @Column('text')
    mealType!: MealType;

    @Column('text', {nullable: true})
    note!: string | null;

    @Column('text', {nullable: true})
    decidedRestaurantId!: string | null;

    @Column('timestamptz', {nullable: true})
    decidedAt!: Date | null;

    @Column('timestamptz')
    startedAt!: Date;

    @Column('timestamptz', {nullable: true})
    endedAt!: Date | null;
}
