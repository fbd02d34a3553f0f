import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { findNodeHandle, Platform, Share } from 'react-native';

import { SHARING_TEXT } from '../../lib/text/sharing';
import type { SharingService } from './sharingService';

/** One fixed path, overwritten by each share. It outlives the sheet because the receiver reads it later. */
function getTemporaryFile() {
  return new File(Paths.cache, SHARING_TEXT.fileName);
}

export const deviceSharing: SharingService = {
  async shareText(text, anchor) {
    if (Platform.OS === 'web' && !('share' in navigator)) {
      const isCopied = await setStringAsync(text);
      if (!isCopied) throw new Error('The browser refused the clipboard write');
      return 'copied';
    }
    const options =
      Platform.OS === 'ios'
        ? { anchor: findNodeHandle(anchor) ?? undefined }
        : { dialogTitle: SHARING_TEXT.shareResult };
    await Share.share({ message: text }, options);
    return 'presented';
  },

  async canShareFile() {
    return Platform.OS !== 'web' && (await isAvailableAsync());
  },

  async shareFile(text, anchor) {
    const file = getTemporaryFile();
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, {
      mimeType: 'text/plain',
      UTI: 'public.utf8-plain-text',
      dialogTitle: SHARING_TEXT.shareResult,
      anchor,
    });
  },

  deleteTemporaryFile() {
    if (Platform.OS === 'web') return;
    try {
      const file = getTemporaryFile();
      if (file.exists) file.delete();
    } catch (error) {
      // The records are already deleted, and the next share or delete replaces this file.
      console.warn('The temporary share file could not be deleted', error);
    }
  },
};
