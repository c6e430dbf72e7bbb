import {deviceSchema} from '@noshnod/contract';
import {Check, Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {isOneOf} from '../utils/database/checks';
import SignIn from './SignIn';
import User from './User';

@Entity('devices')
@Check(isOneOf('platform', deviceSchema.shape.platform.options))
export default class Device {
    /** A random id of the installation, which its socket names. */
    @PrimaryColumn('text')
    token!: string;

    @Index()
    @Column('uuid')
    @ForeignKey(() => User)
    userId!: string;

    @Column('uuid', {unique: true})
    @ForeignKey(() => SignIn, {onDelete: 'CASCADE'})
    signInId!: string;

    @Column('text')
    platform!: 'ios' | 'android';

    @Column('text')
    model!: string;

    @Column('text')
    appVersion!: string;
}
