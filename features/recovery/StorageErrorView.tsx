import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ScrollColumn } from '../../components/ScrollColumn';
import { useShowToast } from '../../components/Toast';
import { RECOVERY_TEXT } from '../../lib/text/recovery';
import { MessageView } from '../animals';
import type { StorageError } from '../records';
import { useResetLocalData } from './resetContext';

interface Props {
  error: StorageError;
  /** A further way out that loses nothing, shown between retry and reset. */
  children?: ReactNode;
  onRetry(): void;
}

export function StorageErrorView({ error, children, onRetry }: Props) {
  const resetLocalData = useResetLocalData();
  const showToast = useShowToast();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function confirmReset() {
    setIsConfirmingReset(false);
    resetLocalData().catch(() => showToast(RECOVERY_TEXT.resetFailed));
  }

  return (
    <>
      <ScrollColumn>
        <MessageView typeId="elephant" {...RECOVERY_TEXT.storageErrors[error.kind]} autoFocus>
          <Button label={RECOVERY_TEXT.retry} onPress={onRetry} />
          {children}
          <Button
            label={RECOVERY_TEXT.reset}
            variant="text"
            onPress={() => setIsConfirmingReset(true)}
          />
        </MessageView>
      </ScrollColumn>
      {isConfirmingReset && (
        <ConfirmSheet
          {...RECOVERY_TEXT.resetConfirmation}
          onConfirm={confirmReset}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </>
  );
}
