import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import User from './User';

@Entity('devices')
export default class Device {
    /** A random id of the installation, which its socket names. */
    @PrimaryColumn('text')
    token!: string;

    @Index()
    @Column('uuid')
    @ForeignKey(() => User)
    userId!: string;

    @Column('text')
    platform!: 'ios' | 'android';

    @Column('text')
    model!: string;

    @Column('text')
    appVersion!: string;
}
