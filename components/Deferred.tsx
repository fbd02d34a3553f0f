import { type ReactNode, useDeferredValue } from 'react';

interface Props {
  placeholder?: ReactNode;
  children: ReactNode;
}

/** Renders `children` in a second, interruptible pass, so that they do not delay the first paint. */
export function Deferred({ placeholder, children }: Props) {
  // Returns its initialValue (true) on mount, then false in a background render.
  const isFirstPass = useDeferredValue(false, true);
  return isFirstPass ? placeholder : children;
}
