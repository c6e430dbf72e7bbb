import {limits} from '@noshnod/contract';
import sharp from 'sharp';
import Refusal from './Refusal';

const SIDE_PIXELS = 384;

// Uploads never reach libvips's other readers, such as the one for SVG.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
    operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp', 'VipsForeignLoadNsgif'],
});

function refuseUnreadable(): never {
    throw new Refusal('invalid_input', 'That file cannot be read as a photo. Choose a JPEG, PNG, WebP or GIF.');
}

/** An upright square with none of the original's metadata, which can tell where a photo was taken. */
export async function toAvatarJpeg(upload: Buffer): Promise<Buffer> {
    if (upload.length > limits.photoBytes) {
        throw new Refusal('too_large', `That photo is over ${limits.photoBytes / 2 ** 20} MB. Choose a smaller one.`);
    }
    if (upload.length === 0) {
        refuseUnreadable();
    }
    // Some phones' cameras write JPEGs that decode well but raise warnings, on which sharp would fail by default.
    const image = sharp(upload, {failOn: 'error', limitInputPixels: false});
    const {width, height} = await image.metadata().catch(refuseUnreadable);
    if (width * height > limits.photoPixels) {
        throw new Refusal(
            'too_large',
            `That photo is over ${limits.photoPixels / 1e6} megapixels. Choose a smaller one.`,
        );
    }
    return image
        .autoOrient()
        .resize(SIDE_PIXELS, SIDE_PIXELS)
        .flatten({background: 'white'})
        .jpeg()
        .timeout({seconds: 10})
        .toBuffer()
        .catch(refuseUnreadable);
}
