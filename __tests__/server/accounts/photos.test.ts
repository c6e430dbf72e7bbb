import {limits} from '@noshnod/contract';
import sharp from 'sharp';
import {expectRefusal, givePhoto, plainImage} from '../../support/people';
import {serverForFile} from '../../support/testServer';

const server = serverForFile();

const upload = async file => (await server.signUp()).call('setPhoto', {base64: file.toString('base64')});

async function served(file) {
    const response = await fetch(server.url + (await upload(file)).user.photoUrl);
    expect(response.headers.get('content-type')).toBe('image/jpeg');
    return sharp(Buffer.from(await response.arrayBuffer()));
}

test.each(['jpeg', 'png', 'webp', 'gif'])('a %s is stored as a small square JPEG', async format => {
    const photo = await served(await plainImage(900, 600).toFormat(format).toBuffer());
    expect(await photo.metadata()).toMatchObject({format: 'jpeg', width: 384, height: 384});
});

test('a photo is turned upright and loses its metadata', async () => {
    const redLeftHalf = {input: {create: {width: 32, height: 64, channels: 3, background: 'red'}}, left: 0, top: 0};
    const sideways = await plainImage()
        .composite([redLeftHalf])
        .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '42/1 21/1 0/1'}})
        .withMetadata({orientation: 6})
        .jpeg()
        .toBuffer();
    const photo = await served(sideways);
    expect((await photo.metadata()).exif).toBeUndefined();
    const [redAtTopRight] = await photo.extract({left: 370, top: 10, width: 1, height: 1}).raw().toBuffer();
    expect(redAtTopRight).toBeGreaterThan(200);
});

test('a replaced or removed photo is gone from its address', async () => {
    const ada = await server.signUp();
    const statusOf = async path => (await fetch(server.url + path)).status;
    const [first, second] = [await givePhoto(ada), await givePhoto(ada)];
    expect(second).not.toContain(ada.id);
    expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
    expect((await ada.call('removePhoto')).user.photoUrl).toBeNull();
    expect([await statusOf(second), await statusOf('/photos/nonsense')]).toEqual([404, 404]);
});

test('a file that is no photo is refused, and the old photo stays', async () => {
    const ada = await server.signUp();
    const photoUrl = await givePhoto(ada);
    const files = [
        Buffer.from('just some text'),
        Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
        await plainImage().tiff().toBuffer(),
        (await plainImage(900, 900).jpeg().toBuffer()).subarray(0, 1000),
    ];
    for (const base64 of [...files.map(file => file.toString('base64')), '!!!']) {
        await expectRefusal(ada.call('setPhoto', {base64}), 'invalid_input');
    }
    expect((await ada.call('getMe')).user.photoUrl).toBe(photoUrl);
});

test('a photo may be 8 MB and no more', async () => {
    const jpeg = await plainImage().jpeg().toBuffer();
    const ofSize = bytes => Buffer.concat([jpeg], bytes);
    expect((await upload(ofSize(limits.photoBytes))).user.photoUrl).not.toBeNull();
    await expectRefusal(upload(ofSize(limits.photoBytes + 1)), 'too_large');
    await expectRefusal(upload(ofSize(limits.photoBytes + 100_000)), 'too_large');
});

test('a small file of too many pixels is refused', async () => {
    const file = await plainImage(7100, 7100).jpeg({optimizeCoding: false}).toBuffer();
    await expect(upload(file)).rejects.toThrow('over 50 megapixels');
});
