import type {Units} from '@noshnod/contract';
import {Column, Entity, PrimaryGeneratedColumn} from 'typeorm';

@Entity('users')
export default class User {
    @PrimaryGeneratedColumn('uuid')
    id!: string;

    /** A social identity: its issuer and subject. */
    @Column('text', {nullable: true, unique: true})
    authSubject!: string | null;

    @Column('text', {nullable: true})
    email!: string | null;

    @Column('text', {nullable: true})
    passwordHash!: string | null;

    @Column('text', {nullable: true})
    displayName!: string | null;

    @Column('text', {nullable: true})
    photoUrl!: string | null;

    @Column('text', {nullable: true})
    units!: Units | null;

    @Column('boolean', {default: true})
    pushEnabled!: boolean;

    @Column('timestamptz')
    createdAt!: Date;

    @Column('timestamptz', {nullable: true})
    suspendedAt!: Date | null;

    /** A deleted account keeps an empty row, so that ended sessions keep their totals. */
    @Column('timestamptz', {nullable: true})
    deletedAt!: Date | null;
}
