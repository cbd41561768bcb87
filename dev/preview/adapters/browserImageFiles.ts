import { FakeImageFiles } from '../../../test/fakes/fakeImageFiles';

/** Serves the downloaded images as object URLs. A page reload downloads them again. */
export class BrowserImageFiles extends FakeImageFiles {
  private readonly objectUrls: Record<string, string> = {};

  override getFileUri(id: string): string {
    this.objectUrls[id] ??= URL.createObjectURL(new Blob([this.files.get(id)!]));
    return this.objectUrls[id];
  }
}
