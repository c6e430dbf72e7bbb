import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import Restaurant from './Restaurant';
import User from './User';

@Entity('hidden_restaurants')
export default class HiddenRestaurant {
    @PrimaryColumn('uuid')
    @ForeignKey(() => User)
    userId!: string;

    @PrimaryColumn('text')
    @ForeignKey(() => Restaurant)
    restaurantId!: string;

    @Column('timestamptz')
    hiddenAt!: Date;
}
