import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, type StyleProp, View, type ViewStyle } from 'react-native';

interface Props {
  /** Spoken on iOS, which has no live regions, each time it changes. Null is silent. */
  announcement: string | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Makes screen readers announce changes to its children. */
export function LiveRegion({ announcement, style, children }: Props) {
  useEffect(() => {
    if (Platform.OS === 'ios' && announcement !== null) {
      AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true });
    }
  }, [announcement]);

  return (
    <View aria-live="polite" collapsable={false} style={style}>
      {children}
    </View>
  );
}
