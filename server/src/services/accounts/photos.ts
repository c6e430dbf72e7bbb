import type {User as UserReply} from '@noshnod/contract';
import Photo from '../../entities/Photo';
import User from '../../entities/User';
import {transact} from '../../utils/database/transact';
import {toAvatarJpeg} from '../../utils/toAvatarJpeg';
import type {Context} from '../Context';
import {photoLane} from '../limits/lanes';
import {saveProfile} from './profile';
import {lockActingUser} from './standing';

export const PHOTOS_PATH = '/photos';

export function photoUrlOf(photo: Pick<Photo, 'id'> | null): string | null {
    return photo && `${PHOTOS_PATH}/${photo.id}`;
}

function replacePhoto(context: Context, userId: string, jpeg: Buffer | null): Promise<UserReply> {
    return transact(context.db, async transaction => {
        const {manager} = transaction;
        const user = await lockActingUser(manager, userId);
        await manager.delete(Photo, {userId});
        const photo = jpeg && (await manager.save(Photo, {userId, jpeg}));
        return saveProfile(context, transaction, user, {photoUrl: photoUrlOf(photo)});
    });
}

export async function setPhoto(context: Context, userId: string, upload: Buffer): Promise<UserReply> {
    return replacePhoto(context, userId, await photoLane(() => toAvatarJpeg(upload)));
}

export function removePhoto(context: Context, userId: string): Promise<UserReply> {
    return replacePhoto(context, userId, null);
}

export function findPhoto({db}: Context, id: string): Promise<Photo | null> {
    return db
        .createQueryBuilder(Photo, 'photo')
        .innerJoin(User, 'owner', 'owner.id = photo.userId AND owner.suspendedAt IS NULL')
        .where({id})
        .getOne();
}
