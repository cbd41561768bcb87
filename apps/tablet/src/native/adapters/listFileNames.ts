import { exists, readdir } from '@dr.pogodin/react-native-fs';

/** Returns an empty list when `directory` does not exist. */
export async function listFileNames(directory: string): Promise<string[]> {
  return (await exists(directory)) ? readdir(directory) : [];
}
