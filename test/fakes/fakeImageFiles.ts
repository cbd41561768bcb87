import axios from 'axios';

import type { ImageFiles } from '../../apps/tablet/src/native/imageFiles';

/** Downloads from the real server into memory. */
export class FakeImageFiles implements ImageFiles {
  readonly files = new Map<string, ArrayBuffer>();

  async listFileIds() {
    return [...this.files.keys()];
  }

  getFileUri(id: string) {
    return `file:///images/${id}`;
  }

  async downloadFile(id: string, url: string, headers: Record<string, string>) {
    const { status, data } = await axios.get<ArrayBuffer>(url, {
      headers,
      responseType: 'arraybuffer',
      validateStatus: null,
    });
    if (status === 200) this.files.set(id, data);
    return status;
  }

  async deleteOtherFiles(retainedIds: string[]) {
    for (const id of this.files.keys()) {
      if (!retainedIds.includes(id)) this.files.delete(id);
    }
  }
}
