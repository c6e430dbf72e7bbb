import {Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique} from 'typeorm';
import {isOneOf} from '../utils/database/checks';
import User from './User';

const STATUSES = ['pending', 'accepted', 'declined'] as const;

@Entity('friendships')
@Unique(['requesterId', 'addresseeId'])
@Check('"requesterId" <> "addresseeId"')
@Check(isOneOf('status', STATUSES))
export default class Friendship {
    @PrimaryGeneratedColumn('uuid')
    id!: string;

    @Column('uuid')
    @ForeignKey(() => User)
    requesterId!: string;

    @Index()
    @Column('uuid')
    @ForeignKey(() => User)
    addresseeId!: string;

    /** To its requester, a declined request looks like one that is still waiting. */
    @Column('text')
    status!: (typeof STATUSES)[number];

    /** A declined request is kept when its requester takes it back, so that sending it again reaches nobody. */
    @Column('boolean', {default: false})
    withdrawn!: boolean;

    @Column('timestamptz')
    createdAt!: Date;
}
