import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import User from './User';

/** One phone's sign-in, which lasts through all of its refreshes. */
@Entity('sign_ins')
export default class SignIn {
    @PrimaryGeneratedColumn('uuid')
    id!: string;

    @Index()
    @Column('uuid')
    @ForeignKey(() => User)
    userId!: string;

    /** The hash of the part that all of this sign-in's refresh tokens share. */
    @Column('text', {unique: true})
    chainHash!: string;

    /** The hash of the newest refresh token. */
    @Column('text')
    tokenHash!: string;

    @Column('timestamptz')
    expiresAt!: Date;
}
