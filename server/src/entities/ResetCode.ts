import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import User from './User';

@Entity('reset_codes')
export default class ResetCode {
    @PrimaryColumn('uuid')
    @ForeignKey(() => User)
    userId!: string;

    @Column('text')
    codeHash!: string;

    @Column('timestamptz')
    expiresAt!: Date;
}
