import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareSheet } from '@/lib/platform';

export const shareSheet: ShareSheet = {
  // Android reads `mimeType`; iOS takes the type from the file's extension.
  shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType }),
  async shareLink(url, title) {
    // Android ignores `url`, and iOS shows a link preview only for `url`.
    const content = Platform.OS === 'ios' ? { url } : { message: url, title };
    await Share.share(content, { subject: title, dialogTitle: title });
  },
};
