import type { LayoutRectangle, View } from 'react-native';

import { createRequiredContext } from '../../lib/createRequiredContext';

export interface SharingService {
  /** Resolves to "copied" where the clipboard stands in for a share sheet. May never settle on iOS. */
  shareText(text: string, anchor: View | null): Promise<'presented' | 'copied'>;
  canShareFile(): Promise<boolean>;
  shareFile(text: string, anchor: LayoutRectangle): Promise<void>;
  deleteTemporaryFile(): void;
}

export const [SharingProvider, useSharing] = createRequiredContext<SharingService>('Sharing');
