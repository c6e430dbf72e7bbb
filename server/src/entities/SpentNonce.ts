import {Column, Entity, Index, PrimaryColumn} from 'typeorm';

/** The nonce of an ID token that has signed someone in, kept until the token expires so that it works only once. */
@Entity('spent_nonces')
export default class SpentNonce {
    @PrimaryColumn('text')
    hash!: string;

    @Index()
    @Column('timestamptz')
    expiresAt!: Date;
}
