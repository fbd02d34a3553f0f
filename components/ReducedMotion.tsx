import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createRequiredContext } from '../lib/createRequiredContext';

const [ValueProvider, useIsMotionReduced] = createRequiredContext<boolean>('ReducedMotion');

export { useIsMotionReduced };

/** Reads the system setting once for the app, so that an animation knows it on its first frame. */
export function ReducedMotionProvider({ children }: { children: ReactNode }) {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return <ValueProvider value={isMotionReduced}>{children}</ValueProvider>;
}
