import {Check, Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import Restaurant from './Restaurant';
import User from './User';

@Entity('ratings')
@Check('stars BETWEEN 1 AND 5')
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
