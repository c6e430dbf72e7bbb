import {launchImageLibrary} from 'react-native-image-picker';
import type {PhotoPicker} from '../definitions/Device';

const LONGEST_SIDE = 1024;

export const photoPicker: PhotoPicker = {
    async pick() {
        const {didCancel, errorCode, assets} = await launchImageLibrary({
            mediaType: 'photo',
            maxWidth: LONGEST_SIDE,
            maxHeight: LONGEST_SIDE,
            // Any quality below 1 makes the picker encode even a small photo again, which turns HEIC into JPEG.
            quality: 0.8,
            assetRepresentationMode: 'compatible',
            includeBase64: true,
        });
        if (didCancel) {
            return null;
        }
        const {base64, uri} = assets?.[0] ?? {};
        if (!base64 || !uri) {
            throw new Error(`The picker could not read the photo (${errorCode ?? 'no data'}).`);
        }
        return {base64, uri};
    },
};
