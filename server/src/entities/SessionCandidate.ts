import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import Session from './Session';

@Entity('session_candidates')
export default class SessionCandidate {
    @PrimaryColumn('uuid')
    @ForeignKey(() => Session, {onDelete: 'CASCADE'})
    sessionId!: string;

    @PrimaryColumn('text')
    restaurantId!: string;

    @Column('smallint')
    order!: number;
}
