import {
  DocumentDirectoryPath,
  downloadFile,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { ImageFiles } from '../imageFiles';
import { listFileNames } from './listFileNames';

const IMAGE_DIRECTORY = `${DocumentDirectoryPath}/images`;
const PARTIAL_FILE_SUFFIX = '.partial';

export const imageFiles: ImageFiles = {
  async listFileIds() {
    return (await listFileNames(IMAGE_DIRECTORY)).filter(
      fileName => !fileName.endsWith(PARTIAL_FILE_SUFFIX)
    );
  },
  getFileUri: id => `file://${IMAGE_DIRECTORY}/${id}`,
  async downloadFile(id, url, headers) {
    const filePath = `${IMAGE_DIRECTORY}/${id}`;
    // An interrupted download leaves a truncated `toFile`.
    const toFile = filePath + PARTIAL_FILE_SUFFIX;
    await mkdir(IMAGE_DIRECTORY);
    const { statusCode } = await downloadFile({ fromUrl: url, toFile, headers }).promise;
    if (statusCode === 200) await moveFile(toFile, filePath);
    return statusCode;
  },
  async deleteOtherFiles(retainedIds) {
    for (const fileName of await listFileNames(IMAGE_DIRECTORY)) {
      if (!retainedIds.includes(fileName)) await unlink(`${IMAGE_DIRECTORY}/${fileName}`);
    }
  },
};
