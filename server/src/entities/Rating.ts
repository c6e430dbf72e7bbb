import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import Restaurant from './Restaurant';
import User from './User';

@Entity('ratings')
export default class Rating {
    @PrimaryColumn('uuid')
    @ForeignKey(() => User)
    userId!: string;

    @Index()
    @PrimaryColumn('text')
    @ForeignKey(() => Restaurant)
    restaurantId!: string;

    @Column('smallint')
    stars!: number;

    @Column('timestamptz')
    createdAt!: Date;
}
