import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import Session from './Session';

@Entity('matches')
export default class Match {
    @PrimaryColumn('uuid')
    @ForeignKey(() => Session, {onDelete: 'CASCADE'})
    sessionId!: string;

    @Index()
    @PrimaryColumn('text')
    restaurantId!: string;

    @Column('timestamptz')
    matchedAt!: Date;
}
