import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { ScrollColumn } from '../../components/ScrollColumn';
import { useShowToast } from '../../components/Toast';
import { RECOVERY_TEXT } from '../../lib/text/recovery';
import { MessageView } from '../animals';
import type { StorageError } from '../records';
import { useResetLocalData } from './resetContext';

interface Props {
  error: StorageError;
  /** A further way out that keeps the readable results, shown between retry and reset. */
  children?: ReactNode;
  onRetry(): void;
}

export function StorageErrorView({ error, children, onRetry }: Props) {
  const resetLocalData = useResetLocalData();
  const showToast = useShowToast();

  return (
    <ScrollColumn>
      <MessageView typeId="elephant" {...RECOVERY_TEXT.storageErrors[error.kind]} autoFocus>
        <Button label={RECOVERY_TEXT.retry} onPress={onRetry} />
        {children}
        <ConfirmButton
          label={RECOVERY_TEXT.reset}
          variant="text"
          confirmation={RECOVERY_TEXT.resetConfirmation}
          onConfirm={() => resetLocalData().catch(() => showToast(RECOVERY_TEXT.resetFailed))}
        />
      </MessageView>
    </ScrollColumn>
  );
}
