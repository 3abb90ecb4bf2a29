import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/lib/platform';

export const documentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    // Android cannot seek in every provider's document, so the reader needs a local copy.
    const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    return asset === undefined ? null : { uri: asset.uri, fileName: asset.name };
  },
};
