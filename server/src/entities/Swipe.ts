import {Check, Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {isOneOf} from '../utils/database/checks';
import Session from './Session';

@Entity('swipes')
@Index('one_live_swipe_per_card', ['sessionId', 'userId', 'restaurantId'], {unique: true, where: 'NOT undone'})
@Check(isOneOf('decision', ['like', 'pass']))
export default class Swipe {
    @PrimaryColumn('uuid')
    @ForeignKey(() => Session, {onDelete: 'CASCADE'})
    sessionId!: string;

    @PrimaryColumn('uuid')
    userId!: string;

    @PrimaryColumn('text')
    clientId!: string;

    /** Counts this user's swipes in this session, from 0. */
    @Column('smallint')
    position!: number;

    @Column('text')
    restaurantId!: string;

    @Column('text')
    decision!: 'like' | 'pass';

    @Column('boolean', {default: false})
    hide!: boolean;

    @Column('timestamptz')
    createdAt!: Date;

    @Column('boolean', {default: false})
    undone!: boolean;

    @Column('text', {nullable: true})
    undoClientId!: string | null;
}
