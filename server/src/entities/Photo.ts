import {Column, Entity, ForeignKey, PrimaryGeneratedColumn} from 'typeorm';
import User from './User';

@Entity('photos')
export default class Photo {
    /** Random, and new for each upload: knowing it is what lets someone see the photo. */
    @PrimaryGeneratedColumn('uuid')
    id!: string;

    @Column('uuid', {unique: true})
    @ForeignKey(() => User)
    userId!: string;

    @Column('bytea')
    jpeg!: Buffer;
}
