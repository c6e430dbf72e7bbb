import type {PhotoPicker} from '../../../src/definitions/Device';

function chooseImage(): Promise<File | undefined> {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept: 'image/*'});
    return new Promise(resolve => {
        input.onchange = input.oncancel = () => resolve(input.files?.[0]);
        input.click();
    });
}

function toDataUrl(file: File): Promise<string> {
    const reader = new FileReader();
    return new Promise((resolve, reject) => {
        reader.onload = () => resolve(reader.result as string);
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(file);
    });
}

export const photoPicker: PhotoPicker = {
    async pick() {
        const file = await chooseImage();
        if (!file) {
            return null;
        }
        const uri = await toDataUrl(file);
        return {uri, base64: uri.slice(uri.indexOf(',') + 1)};
    },
};
