import {Check, Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import User from './User';

@Entity('blocks')
@Check('"blockerId" <> "blockedId"')
export default class Block {
    @PrimaryColumn('uuid')
    @ForeignKey(() => User)
    blockerId!: string;

    @Index()
    @PrimaryColumn('uuid')
    @ForeignKey(() => User)
    blockedId!: string;

    @Column('timestamptz')
    createdAt!: Date;
}
