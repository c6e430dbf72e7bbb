import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import Group from './Group';
import User from './User';

@Entity('invitations')
export default class Invitation {
    @PrimaryColumn('uuid')
    @ForeignKey(() => Group, {onDelete: 'CASCADE'})
    groupId!: string;

    @Index()
    @PrimaryColumn('uuid')
    @ForeignKey(() => User)
    inviteeId!: string;

    @Column('uuid')
    @ForeignKey(() => User)
    inviterId!: string;

    @Column('timestamptz')
    createdAt!: Date;
}
