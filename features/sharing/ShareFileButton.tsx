import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import { Button } from '../../components/Button';
import { SHARING_TEXT } from '../../lib/text/sharing';
import type { Result } from '../records';
import { buildShareText } from './buildShareText';
import { logShareRejection } from './logShareRejection';
import { useSharing } from './sharingService';

interface Props {
  result: Result;
}

/** Renders nothing where files cannot be shared. */
export function ShareFileButton({ result }: Props) {
  const sharing = useSharing();
  const anchorRef = useRef<View>(null);
  const [isAvailable, setIsAvailable] = useState(false);

  useEffect(() => {
    sharing.canShareFile().then(setIsAvailable, logShareRejection);
  }, [sharing]);

  function shareResultFile() {
    anchorRef.current?.measureInWindow((x, y, width, height) => {
      sharing.shareFile(buildShareText(result), { x, y, width, height }).catch(logShareRejection);
    });
  }

  if (!isAvailable) return null;
  return (
    <Button
      ref={anchorRef}
      variant="text"
      icon="document-text-outline"
      label={SHARING_TEXT.shareFile}
      onPress={shareResultFile}
    />
  );
}
