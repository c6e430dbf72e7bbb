import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import Session from './Session';

@Entity('participants')
export default class Participant {
    @PrimaryColumn('uuid')
    @ForeignKey(() => Session, {onDelete: 'CASCADE'})
    sessionId!: string;

    @PrimaryColumn('uuid')
    userId!: string;

    /** Lower for those who have been there longer. */
    @Column('integer')
    seniority!: number;

    @Column('boolean', {default: false})
    dropped!: boolean;

    /** The candidates that they had hidden when they joined. */
    @Column('text', {array: true, default: []})
    hiddenIds!: string[];

    @Column('timestamptz')
    joinedAt!: Date;
}
