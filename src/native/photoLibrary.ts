import { Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import {
  addListener,
  Asset,
  AssetField,
  MediaType,
  presentPermissionsPicker,
  Query,
} from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoLibrary } from '@/lib/platform';

/** Android's picker throws on a limit above `MediaStore.getPickImagesMaxLimit()`. */
const MAX_ANDROID_SELECTION_COUNT = 100;

export const photoLibrary: PhotoLibrary = {
  async listAssets(offset, limit) {
    const assets = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
      .orderBy({ key: AssetField.MODIFICATION_TIME, ascending: false })
      .offset(offset)
      .limit(limit)
      .exeForMetadata();
    // An id is a ph:// or content:// URI, which expo-image shows without fetching the original.
    return assets.map(({ id, filename, creationTime, modificationTime }) => ({
      id,
      fileName: filename ?? Paths.basename(id),
      previewUri: id,
      fileTimeMs: creationTime ?? modificationTime ?? 0,
    }));
  },

  getOriginalUri: (assetId) => new Asset(assetId).getUri(),

  changeLimitedSelection: () => presentPermissionsPicker(['photo']),

  subscribe(listener) {
    const subscription = addListener(listener);
    return () => subscription.remove();
  },

  async pickPhotos(selectionLimit) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit:
        Platform.OS === 'android'
          ? Math.min(selectionLimit, MAX_ANDROID_SELECTION_COUNT)
          : selectionLimit,
      // With these two, the picker copies the file with its tags instead of re-encoding it.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (result.assets ?? []).map(({ uri, fileName }) => ({
      uri,
      fileName: fileName ?? Paths.basename(uri),
      fileTimeMs: null,
    }));
  },

  async saveToGallery(fileUri) {
    await Asset.create(fileUri);
  },
};
