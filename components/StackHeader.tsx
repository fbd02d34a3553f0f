import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../lib/layout';
import { useStackNavigation } from '../lib/routes';
import { COMMON_TEXT } from '../lib/text/common';
import { HeaderBar } from './HeaderBar';
import { Heading } from './Heading';
import { IconButton } from './IconButton';

const DISMISS_ICONS = { back: 'chevron-back', close: 'close' } as const;

interface Props {
  title?: string;
  dismissKind?: keyof typeof DISMISS_ICONS;
  action?: ReactNode;
}

/** The header of a screen that opens over the tabs. */
export function StackHeader({ title, dismissKind = 'back', action }: Props) {
  const navigation = useStackNavigation();
  return (
    <HeaderBar
      leading={
        <IconButton
          icon={DISMISS_ICONS[dismissKind]}
          label={COMMON_TEXT[dismissKind]}
          onPress={() => navigation.goBack()}
        />
      }
      trailing={<View style={styles.action}>{action}</View>}
    >
      {title !== undefined && (
        <Heading level={1} isCentered>
          {title}
        </Heading>
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  action: { width: MIN_TOUCH_SIZE },
});
