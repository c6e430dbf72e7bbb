import {limits, unitsSchema, type Units} from '@noshnod/contract';
import {Check, Column, Entity, Index, PrimaryGeneratedColumn} from 'typeorm';
import {hasLength, isOneOf} from '../utils/database/checks';

@Entity('users')
// A social account may share its email with others, since accounts are never merged by email.
@Index(['email'], {unique: true, where: '"passwordHash" IS NOT NULL'})
// Being partial, this is no key to PostgreSQL, so erasing it does not hold up writes that refer to the user.
@Index(['authSubject'], {unique: true, where: '"authSubject" IS NOT NULL'})
@Index('users_by_name_start', {synchronize: false})
@Index('users_by_name_part', {synchronize: false})
@Check(hasLength('email', 1, limits.emailLength))
@Check(hasLength('displayName', 1, limits.displayNameLength))
@Check(isOneOf('units', unitsSchema.options))
export default class User {
    @PrimaryGeneratedColumn('uuid')
    id!: string;

    /** A social identity: its issuer and subject. */
    @Column('text', {nullable: true})
    authSubject!: string | null;

    @Index()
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
