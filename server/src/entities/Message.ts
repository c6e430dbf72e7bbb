import {limits} from '@noshnod/contract';
import {Check, Column, Entity, ForeignKey, PrimaryColumn, Unique} from 'typeorm';
import {hasLength} from '../utils/database/checks';
import Session from './Session';

@Entity('messages')
@Unique(['senderId', 'sessionId', 'clientId'])
@Check(hasLength('text', 1, limits.messageLength))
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
