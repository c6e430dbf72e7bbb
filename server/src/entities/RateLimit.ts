import {Column, Entity, PrimaryColumn} from 'typeorm';

/** The counters of rate-limiter-flexible, which needs these columns in this order. */
@Entity('rate_limits')
export default class RateLimit {
    @PrimaryColumn('text')
    key!: string;

    @Column('integer', {default: 0})
    points!: number;

    @Column('bigint', {nullable: true})
    expire!: string | null;
}
