import {limits} from '@noshnod/contract';
import {Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {hasLength} from '../utils/database/checks';
import User from './User';

/** A complaint, with a copy of the name, photo and message as they were, which outlasts their deletion. */
@Entity('reports')
@Check(hasLength('reason', 1, limits.reportReasonLength))
export default class Report {
    @PrimaryGeneratedColumn('uuid')
    id!: string;

    @Column('uuid')
    @ForeignKey(() => User)
    reporterId!: string;

    @Column('uuid')
    @ForeignKey(() => User)
    reportedId!: string;

    @Column('text')
    reason!: string;

    @Column('text', {nullable: true})
    displayName!: string | null;

    @Column('bytea', {nullable: true})
    photoJpeg!: Buffer | null;

    @Column('text', {nullable: true})
    messageText!: string | null;

    @Index()
    @Column('timestamptz')
    createdAt!: Date;
}
