import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoPicker } from '../photoPicker';

export const photoPicker: PhotoPicker = {
  async pickPhoto(maxSidePx) {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: maxSidePx,
      maxHeight: maxSidePx,
      // Below 1, both platforms re-encode HEIC, which the server cannot decode, as JPEG.
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) throw new Error(`launchImageLibrary failed with ${errorCode}: ${errorMessage}`);
    return assets?.[0]?.uri ?? null;
  },
  // A PNG or GIF can keep its format. The server reads the type from the bytes.
  getUploadPart: uri => ({ uri, name: 'photo', type: 'application/octet-stream' }),
};
