import { getMediaId, type Photo } from '@kinbell/domain';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A photo whose file has been downloaded. */
export interface Slide extends Photo {
  uri: string;
}

interface PhotoState {
  /** Newest first. */
  items: Photo[];
  /** The local URI of each downloaded photo and avatar, by media id. */
  imageUris: Record<string, string>;
  currentPhotoId: string | null;
  isHomeFocused: boolean;
}

const initialState: PhotoState = {
  items: [],
  imageUris: {},
  currentPhotoId: null,
  isHomeFocused: false,
};

export const photoSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    photosReceived(state, action: PayloadAction<Photo[]>) {
      state.items = action.payload;
    },
    imageFilesListed(state, action: PayloadAction<Record<string, string>>) {
      state.imageUris = action.payload;
    },
    /** Null selects the newest slide. */
    slideSelected(state, action: PayloadAction<string | null>) {
      state.currentPhotoId = action.payload;
    },
    homeFocusChanged(state, action: PayloadAction<boolean>) {
      state.isHomeFocused = action.payload;
    },
  },
  selectors: {
    selectPhotos: state => state.items,
    selectImageUris: state => state.imageUris,
    selectImageUri: (state, path: string) => state.imageUris[getMediaId(path)],
    selectCurrentPhotoId: state => state.currentPhotoId,
    selectIsHomeFocused: state => state.isHomeFocused,
  },
});

export const { photosReceived, imageFilesListed, slideSelected, homeFocusChanged } =
  photoSlice.actions;
export const { selectPhotos, selectImageUri, selectIsHomeFocused } = photoSlice.selectors;
const { selectImageUris, selectCurrentPhotoId } = photoSlice.selectors;

export const selectSlides = createSelector([selectPhotos, selectImageUris], (photos, imageUris) =>
  photos.flatMap<Slide>(photo => {
    const uri = imageUris[getMediaId(photo.path)];
    return uri ? { ...photo, uri } : [];
  })
);

export const selectCurrentSlide = createSelector(
  [selectSlides, selectCurrentPhotoId],
  (slides, currentPhotoId) => slides.find(({ id }) => id === currentPhotoId) ?? slides[0]
);
