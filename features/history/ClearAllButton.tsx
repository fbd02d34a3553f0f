import { useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { HISTORY_TEXT } from '../../lib/text/history';
import { useHistory } from './historyContext';

export function ClearAllButton() {
  const { clearAll } = useHistory();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClearAll() {
    setIsConfirming(false);
    void clearAll();
  }

  return (
    <>
      <Button label={HISTORY_TEXT.clearAll} variant="text" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          {...HISTORY_TEXT.clearAllConfirmation}
          onConfirm={confirmClearAll}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
