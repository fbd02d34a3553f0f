import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE } from '../lib/layout';
import { COMMON_TEXT } from '../lib/text/common';
import { COLORS, RADII, SPACING } from '../lib/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Entrance } from './Entrance';
import { Heading } from './Heading';
import { PressLockOverlay } from './PressLock';
import { Touchable } from './Touchable';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface Props extends Confirmation {
  onConfirm(): void;
  onCancel(): void;
}

/** A modal bottom sheet, open while it is mounted. System back and the backdrop cancel it. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = COMMON_TEXT.cancel,
  onConfirm,
  onCancel,
}: Props) {
  const insets = useSafeAreaInsets();
  // Undefined on the error screen at launch, which is outside the navigator.
  const navigation = useContext(NavigationContext);

  // The browser's Back changes the screen without calling `onRequestClose`.
  useEffect(() => navigation?.addListener('blur', onCancel), [navigation, onCancel]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View style={[styles.backdrop, { paddingTop: insets.top }]} onAccessibilityEscape={onCancel}>
        <Touchable aria-label={COMMON_TEXT.close} onPress={onCancel} style={styles.dismissArea} />
        <Entrance effect="rise" style={styles.sheet}>
          <ScrollView
            bounces={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
          >
            <View style={styles.handle} />
            <Heading isCentered>{title}</Heading>
            <AppText color="muted" isCentered style={styles.message}>
              {message}
            </AppText>
            <Button label={confirmLabel} onPress={onConfirm} />
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </ScrollView>
        </Entrance>
      </View>
      <PressLockOverlay />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.backdrop },
  dismissArea: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    backgroundColor: COLORS.card,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.borderStrong,
  },
  message: { marginBottom: SPACING.sm },
});
