import { useRef } from 'react';
import type { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useShowToast } from '../../components/Toast';
import { SHARING_TEXT } from '../../lib/text/sharing';
import type { Result } from '../records';
import { buildShareText } from './buildShareText';
import { logShareRejection } from './logShareRejection';
import { useSharing } from './sharingService';

interface Props {
  result: Result;
  isIconOnly?: boolean;
}

export function ShareTextButton({ result, isIconOnly }: Props) {
  const sharing = useSharing();
  const showToast = useShowToast();
  const anchorRef = useRef<View>(null);

  // The press lock stops a double tap. An in-flight flag would stick when the promise never settles.
  function shareResult() {
    sharing.shareText(buildShareText(result), anchorRef.current).then((outcome) => {
      if (outcome === 'copied') showToast(SHARING_TEXT.copied);
    }, logShareRejection);
  }

  return isIconOnly ? (
    <IconButton
      ref={anchorRef}
      icon="share-outline"
      label={SHARING_TEXT.shareResult}
      onPress={shareResult}
    />
  ) : (
    <Button ref={anchorRef} icon="share-outline" label={SHARING_TEXT.share} onPress={shareResult} />
  );
}
