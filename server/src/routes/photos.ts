import {idSchema} from '@noshnod/contract';
import {Router} from 'express';
import {findPhoto, PHOTOS_PATH} from '../services/accounts/photos';
import type {Context} from '../services/Context';

/** Needs no token, since a phone's image loader sends none. A photo's id is its secret. */
export function createPhotoRouter(context: Context): Router {
    return Router().get(`${PHOTOS_PATH}/:photoId`, async (request, response, next) => {
        const id = idSchema.safeParse(request.params.photoId).data;
        const photo = id && (await findPhoto(context, id));
        if (!photo) {
            return next();
        }
        response.type('jpeg').set('Cache-Control', 'private, max-age=31536000, immutable').send(photo.jpeg);
    });
}
