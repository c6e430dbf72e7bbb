import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import User from './User';

@Entity('blocks')
export default class Block {
    @PrimaryColumn('uuid')
    @ForeignKey(() => User)
    blockerId!: string;

    @PrimaryColumn('uuid')
    @ForeignKey(() => User)
    blockedId!: string;

    @Column('timestamptz')
    createdAt!: Date;
}
