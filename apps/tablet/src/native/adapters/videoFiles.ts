import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { VideoFiles } from '../videoCapture';
import { listFileNames } from './listFileNames';

const FILE_SCHEME = 'file://';
/** The output directory of expo-camera, which Android may purge. */
const CAMERA_DIRECTORY = `${CachesDirectoryPath}/Camera`;
const RECORDING_DIRECTORY = `${DocumentDirectoryPath}/recordings`;

function getFilePath(uri: string): string {
  return uri.replace(FILE_SCHEME, '');
}

async function listFilePaths(directory: string): Promise<string[]> {
  const fileNames = await listFileNames(directory);
  return fileNames.map(fileName => `${directory}/${fileName}`);
}

export const videoFiles: VideoFiles = {
  async persistFile(uri) {
    const targetPath = `${RECORDING_DIRECTORY}/${uri.split('/').at(-1)}`;
    await mkdir(RECORDING_DIRECTORY);
    // The file has already moved when a confirmation is retried after a failed save.
    if (!(await exists(targetPath))) await moveFile(getFilePath(uri), targetPath);
    return FILE_SCHEME + targetPath;
  },
  async getUploadPart(uri) {
    if (!(await exists(getFilePath(uri)))) return null;
    return { uri, name: 'confirmation.mp4', type: 'video/mp4' };
  },
  async deleteFile(uri) {
    const filePath = getFilePath(uri);
    if (await exists(filePath)) await unlink(filePath);
  },
  async deleteOtherFiles(retainedUris) {
    const retainedPaths = retainedUris.map(getFilePath);
    for (const directory of [CAMERA_DIRECTORY, RECORDING_DIRECTORY]) {
      for (const filePath of await listFilePaths(directory)) {
        if (!retainedPaths.includes(filePath)) await unlink(filePath);
      }
    }
  },
};
