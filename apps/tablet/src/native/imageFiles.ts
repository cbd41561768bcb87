/** Downloaded photos and avatars, by media id. The operating system never purges them. */
export interface ImageFiles {
  listFileIds(): Promise<string[]>;
  /** Display it with `cachePolicy="none"`, so that deleting the file leaves no copy. */
  getFileUri(id: string): string;
  /** Resolves to the HTTP status. The file exists only after a complete 200 response. */
  downloadFile(id: string, url: string, headers: Record<string, string>): Promise<number>;
  /** Deletes each file whose id is not in `retainedIds`. */
  deleteOtherFiles(retainedIds: string[]): Promise<void>;
}
