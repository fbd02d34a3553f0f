import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { usePressLock } from '../../components/PressLock';
import { Touchable } from '../../components/Touchable';
import { HISTORY_TEXT } from '../../lib/text/history';
import { CARD_STYLE, COLORS, TEXT_COLORS } from '../../lib/theme';

interface Props {
  children: ReactNode;
  onDelete(): void;
}

/** A card that reveals a delete button when it is swiped to the left. */
export function SwipeToDelete({ children, onDelete }: Props) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);
  const pressLock = usePressLock();

  function handleRelease(willBeOpen: boolean) {
    // Releasing a mouse swipe also presses the row under the pointer.
    pressLock.getState().lockPresses();
    setIsOpen(willBeOpen);
  }

  function handleDelete() {
    swipeableRef.current?.close();
    onDelete();
  }

  function renderDeleteButton() {
    return (
      <Touchable
        aria-label={HISTORY_TEXT.delete}
        aria-hidden={!isOpen}
        disabled={!isOpen}
        onPress={handleDelete}
        style={styles.deleteButton}
      >
        <Icon name="trash-outline" size={22} color="inverse" />
        <AppText size="sm" color="inverse" isBold>
          {HISTORY_TEXT.delete}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableWillOpen={() => handleRelease(true)}
      onSwipeableWillClose={() => handleRelease(false)}
      containerStyle={CARD_STYLE}
    >
      <View style={styles.content}>{children}</View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  content: { backgroundColor: COLORS.card },
  deleteButton: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: TEXT_COLORS.coral,
  },
});
