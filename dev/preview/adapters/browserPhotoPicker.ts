import type { PhotoPicker } from '../../../apps/family/src/native/photoPicker';

const filesByUri = new Map<string, File>();

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Uses the browser's file chooser, and does not scale the image. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await chooseFile();
    if (!file) return null;
    const uri = URL.createObjectURL(file);
    filesByUri.set(uri, file);
    return uri;
  },
  getUploadPart: uri => filesByUri.get(uri)!,
};
