import {Column, Entity, ForeignKey, PrimaryColumn, Unique} from 'typeorm';
import Session from './Session';

@Entity('messages')
@Unique(['senderId', 'sessionId', 'clientId'])
export default class Message {
    @PrimaryColumn('uuid')
    @ForeignKey(() => Session, {onDelete: 'CASCADE'})
    sessionId!: string;

    /** Rises within a session. */
    @PrimaryColumn('integer')
    id!: number;

    @Column('uuid')
    senderId!: string;

    @Column('text')
    clientId!: string;

    @Column('text')
    text!: string;

    @Column('timestamptz')
    sentAt!: Date;
}
