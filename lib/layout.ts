import { useWindowDimensions, type ViewStyle } from 'react-native';

import { SPACING } from './theme';

export const MIN_TOUCH_SIZE = 44;

const NARROW_WIDTH_BREAKPOINT = 375;
const WIDE_WIDTH_BREAKPOINT = 680;
const SIDE_RAIL_BREAKPOINT = 1024;
const SHORT_HEIGHT_BREAKPOINT = 700;

/** The centred column that holds the content of every screen. */
export const COLUMN_STYLE = {
  width: '100%',
  maxWidth: WIDE_WIDTH_BREAKPOINT,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
} satisfies ViewStyle;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    fontScale,
    isNarrow: width < NARROW_WIDTH_BREAKPOINT,
    isWide: width >= WIDE_WIDTH_BREAKPOINT,
    isShort: height < SHORT_HEIGHT_BREAKPOINT,
    hasSideRail: width >= SIDE_RAIL_BREAKPOINT,
  };
}
