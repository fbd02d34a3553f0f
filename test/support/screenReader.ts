import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

function isInLiveRegion(element) {
  if (element === null) return false;
  return element.props['aria-live'] === 'polite' || isInLiveRegion(element.parent);
}

/** TalkBack speaks a live region; VoiceOver needs an announcement. Throws if `text` is not shown. */
export function isAnnounced(text) {
  const element = screen.getByText(text);
  if (Platform.OS === 'android') return isInLiveRegion(element);
  const { calls } = AccessibilityInfo.announceForAccessibilityWithOptions.mock;
  return calls.some(([announcement]) => announcement === text);
}

/** Returns the label of the view that last requested the screen reader's focus. */
export function getFocusedLabel() {
  const { calls } = AccessibilityInfo.sendAccessibilityEvent.mock;
  const [view] = calls.findLast(([, eventType]) => eventType === 'focus');
  return view.props['aria-label'];
}
