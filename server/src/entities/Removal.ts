import {Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import Group from './Group';
import User from './User';

/** Keeps a removed member out of a group until its owner invites them again. */
@Entity('removals')
export default class Removal {
    @PrimaryColumn('uuid')
    @ForeignKey(() => Group, {onDelete: 'CASCADE'})
    groupId!: string;

    @Index()
    @PrimaryColumn('uuid')
    @ForeignKey(() => User)
    userId!: string;
}
