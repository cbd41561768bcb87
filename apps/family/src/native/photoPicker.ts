import type { UploadPart } from '@kinbell/domain';

export interface PhotoPicker {
  /** Opens the gallery. Resolves to the URI of a copy scaled to `maxSidePx`, or null on cancel. */
  pickPhoto(maxSidePx: number): Promise<string | null>;
  getUploadPart(uri: string): UploadPart;
}
