import {INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH} from '@noshnod/contract';
import type {EntityManager} from 'typeorm';
import Group from '../../entities/Group';
import {randomCode} from '../../utils/secrets';

/** Keeps a code from other transactions until this one has stored it. False if one of them holds it. */
async function reserve(manager: EntityManager, inviteCode: string): Promise<boolean> {
    const [{reserved}] = await manager.query('SELECT pg_try_advisory_xact_lock(hashtext($1)) AS reserved', [
        inviteCode,
    ]);
    return reserved;
}

export async function drawInviteCode(manager: EntityManager): Promise<string> {
    const inviteCode = randomCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
    const isFree = (await reserve(manager, inviteCode)) && !(await manager.existsBy(Group, {inviteCode}));
    return isFree ? inviteCode : drawInviteCode(manager);
}
