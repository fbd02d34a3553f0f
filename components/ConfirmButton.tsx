import { type ComponentProps, useState } from 'react';

import { Button } from './Button';
import { type Confirmation, ConfirmSheet } from './ConfirmSheet';

interface Props extends Pick<ComponentProps<typeof Button>, 'label' | 'variant'> {
  confirmation: Confirmation;
  onConfirm(): void;
}

/** A button for a destructive action, which runs only after the user confirms it in a sheet. */
export function ConfirmButton({ confirmation, onConfirm, ...buttonProps }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <Button {...buttonProps} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          {...confirmation}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
