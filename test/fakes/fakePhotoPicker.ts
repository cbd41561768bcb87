import type { PhotoPicker } from '../../apps/family/src/native/photoPicker';

export class FakePhotoPicker implements PhotoPicker {
  /** The file that the user picks. Null cancels the picker. */
  selection: Blob | null = null;

  async pickPhoto() {
    return this.selection && 'file:///cache/selection';
  }

  getUploadPart(uri: string) {
    if (!this.selection) throw new Error(`file ${uri} does not exist`);
    return this.selection;
  }
}
