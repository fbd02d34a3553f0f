import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AutoFocusHeading } from '../../components/AutoFocusHeading';
import { Heading } from '../../components/Heading';
import { useLayout } from '../../lib/layout';
import { SPACING } from '../../lib/theme';
import type { TypeId } from '../content';
import { AnimalPortrait } from './AnimalPortrait';

interface Props {
  typeId: TypeId;
  title: string;
  message: string;
  /** Moves focus to the title. For errors, which replace the control that had focus. */
  autoFocus?: boolean;
  /** The buttons, most important first. */
  children?: ReactNode;
}

/** The layout of every empty and error state. */
export function MessageView({ typeId, title, message, autoFocus, children }: Props) {
  const { isShort } = useLayout();
  return (
    <View style={styles.container}>
      <AnimalPortrait typeId={typeId} size={isShort ? 88 : 128} style={styles.portrait} />
      {autoFocus ? (
        <AutoFocusHeading label={title}>
          <AppText size="xl" isBold isCentered>
            {title}
          </AppText>
        </AutoFocusHeading>
      ) : (
        <Heading size="xl" isCentered>
          {title}
        </Heading>
      )}
      <AppText size="sm" color="muted" isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  portrait: { marginBottom: SPACING.sm },
  actions: { width: '100%', maxWidth: 320, gap: SPACING.md, marginTop: SPACING.md },
});
