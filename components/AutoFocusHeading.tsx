import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

interface Props {
  label: string;
  children: ReactNode;
}

function focusView(view: View) {
  if (Platform.OS === 'web') {
    view.focus();
  } else {
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  }
}

/** Takes focus on mount, so that a screen reader announces `label` and continues from here. */
export function AutoFocusHeading({ label, children }: Props) {
  const headingRef = useRef<View>(null);

  useEffect(() => {
    // The native view is mounted only after this effect has run.
    const frameId = requestAnimationFrame(() => {
      if (headingRef.current) focusView(headingRef.current);
    });
    return () => cancelAnimationFrame(frameId);
  }, []);

  return (
    <View
      ref={headingRef}
      accessible
      role="heading"
      aria-label={label}
      tabIndex={Platform.OS === 'web' ? -1 : undefined}
      style={styles.heading}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { outlineStyle: 'solid', outlineWidth: 0, maxWidth: '100%' },
});
