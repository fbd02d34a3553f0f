import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

interface Props {
  label: string;
  children: ReactNode;
}

/** Takes focus on mount, so that a screen reader announces `label` and continues from here. */
export function AutoFocusHeading({ label, children }: Props) {
  const headingRef = useRef<View>(null);

  useEffect(() => {
    if (!headingRef.current) return;
    if (Platform.OS === 'web') {
      headingRef.current.focus();
    } else {
      AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
    }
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
