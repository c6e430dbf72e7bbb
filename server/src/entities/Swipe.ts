import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import Session from './Session';

@Entity('swipes')
@Index('one_live_swipe_per_card', ['sessionId', 'userId', 'restaurantId'], {unique: true, where: 'NOT undone'})
export default class Swipe {
    @PrimaryColumn('uuid')
    @ForeignKey(() => Session, {onDelete: 'CASCADE'})
    sessionId!: string;

    @PrimaryColumn('uuid')
    userId!: string;

    @PrimaryColumn('text')
    clientId!: string;

    @Column('text')
    restaurantId!: string;

    @Column('text')
    decision!: 'like' | 'pass';

    @Column('timestamptz')
    createdAt!: Date;

    @Column('boolean', {default: false})
    undone!: boolean;
}
