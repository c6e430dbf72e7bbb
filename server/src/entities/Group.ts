import {Column, Entity, ForeignKey, PrimaryGeneratedColumn} from 'typeorm';
import User from './User';

@Entity('groups')
export default class Group {
    @PrimaryGeneratedColumn('uuid')
    id!: string;

    @Column('text')
    name!: string;

    @Column('uuid')
    @ForeignKey(() => User)
    ownerId!: string;

    @Column('text', {unique: true})
    inviteCode!: string;

    @Column('timestamptz')
    createdAt!: Date;
}
