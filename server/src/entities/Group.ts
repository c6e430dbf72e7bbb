import {INVITE_CODE_LENGTH, limits} from '@noshnod/contract';
import {Check, Column, Entity, ForeignKey, PrimaryGeneratedColumn} from 'typeorm';
import {hasLength} from '../utils/database/checks';
import User from './User';

@Entity('groups')
@Check(hasLength('name', 1, limits.groupNameLength))
@Check(hasLength('inviteCode', INVITE_CODE_LENGTH, INVITE_CODE_LENGTH))
export default class Group {
    @PrimaryGeneratedColumn('uuid')
    id!: string;

    @Column('text')
    name!: string;

    @Column('uuid')
    @ForeignKey(() => User)
    ownerId!: string;

    @Column('text', {unique: true})
    inviteCode!: string;

    @Column('timestamptz')
    createdAt!: Date;
}
