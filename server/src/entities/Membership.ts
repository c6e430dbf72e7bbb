import {memberSchema} from '@noshnod/contract';
import {Check, Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {isOneOf} from '../utils/database/checks';
import Group from './Group';
import User from './User';

@Entity('memberships')
@Index('one_owner_per_group', ['groupId'], {unique: true, where: `role = 'owner'`})
@Check(isOneOf('role', memberSchema.shape.role.options))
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
