import {INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH} from '@noshnod/contract';
import type {EntityManager} from 'typeorm';
import Group from '../../entities/Group';
import {randomCode} from '../../utils/secrets';

export async function drawInviteCode(manager: EntityManager): Promise<string> {
    const inviteCode = randomCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
    return (await manager.existsBy(Group, {inviteCode})) ? drawInviteCode(manager) : inviteCode;
}
