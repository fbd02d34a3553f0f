import { type ReactNode, useDeferredValue } from 'react';

interface Props {
  placeholder?: ReactNode;
  children: ReactNode;
}

/** Renders `children` in a second, interruptible pass, so that they do not delay the first paint. */
export function Deferred({ placeholder, children }: Props) {
  const isFirstPass = useDeferredValue(false, true);
  return isFirstPass ? placeholder : children;
}
