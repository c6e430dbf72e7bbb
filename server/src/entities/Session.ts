import {
    limits,
    sessionStatusSchema,
    type AreaKind,
    type CoverageGap,
    type Diet,
    type MealType,
    type SessionStatus,
    type Sort,
} from '@noshnod/contract';
import {Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {hasLength, isOneOf} from '../utils/database/checks';
import Group from './Group';
import User from './User';

@Entity('sessions')
@Index('one_active_session_per_group', ['groupId'], {unique: true, where: `status = 'active'`})
@Index(['groupId', 'startedAt'])
@Index(['groupId', 'decidedAt'], {where: '"decidedAt" IS NOT NULL'})
@Index(['id'], {where: '"erasesAtEnd"'})
@Check(isOneOf('status', sessionStatusSchema.options))
@Check(hasLength('note', 1, limits.noteLength))
export default class Session {
    @PrimaryGeneratedColumn('uuid')
    id!: string;

    @Column('uuid')
    @ForeignKey(() => Group, {onDelete: 'CASCADE'})
    groupId!: string;

    @Column('uuid')
    @ForeignKey(() => User)
    hostId!: string;

    /** Who filled in the setup, and so whose note and location it holds. */
    @Index()
    @Column('uuid')
    authorId!: string;

    /** The author has deleted their account. */
    @Column('boolean', {default: false})
    erasesAtEnd!: boolean;

    @Column('text')
    status!: SessionStatus;

    /** Raised by every commit that changes the session. */
    @Column('integer', {default: 0})
    version!: number;

    @Column('text')
    areaKind!: AreaKind;

    @Column('text')
    areaLabel!: string;

    /** Null once a deleted account's current location has been erased. */
    @Column('double precision', {nullable: true})
    centerLat!: number | null;

    @Column('double precision', {nullable: true})
    centerLon!: number | null;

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

    @Column('jsonb', {nullable: true})
    coverageGap!: CoverageGap | null;

    /** Rises with Start and with each Edit. */
    @Column('integer', {default: 0})
    deals!: number;

    @Column('uuid', {array: true, default: []})
    joinRequestIds!: string[];

    /** Places that have matched at some time, because only a first match is pushed. */
    @Column('text', {array: true, default: []})
    everMatchedIds!: string[];

    @Column('integer', {default: 0})
    lastMessageId!: number;

    @Column('text', {nullable: true})
    decidedRestaurantId!: string | null;

    @Column('timestamptz', {nullable: true})
    decidedAt!: Date | null;

    @Column('boolean', {default: false})
    decisionDrawn!: boolean;

    @Column('timestamptz')
    startedAt!: Date;

    /** When the server last had anything from the host in this session. */
    @Column('timestamptz')
    hostActiveAt!: Date;

    @Column('timestamptz')
    endsAt!: Date;

    @Column('timestamptz', {nullable: true})
    endedAt!: Date | null;
}
