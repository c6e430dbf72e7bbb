import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import Group from './Group';
import User from './User';

@Entity('memberships')
export default class Membership {
    @PrimaryColumn('uuid')
    @ForeignKey(() => Group, {onDelete: 'CASCADE'})
    groupId!: string;

    @Index()
    @PrimaryColumn('uuid')
    @ForeignKey(() => User)
    userId!: string;

    @Column('timestamptz')
    joinedAt!: Date;

    @Column('text')
    role!: 'owner' | 'member';
}
