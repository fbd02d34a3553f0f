import type { ReactNode } from 'react';

import { useStackNavigation } from '../lib/routes';
import { COMMON_TEXT } from '../lib/text/common';
import { HeaderBar } from './HeaderBar';
import { Heading } from './Heading';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  action?: ReactNode;
}

/** The header of a tab: its title, an optional `action` and the About button. */
export function TabHeader({ title, action }: Props) {
  const navigation = useStackNavigation();
  return (
    <HeaderBar
      trailing={
        <>
          {action}
          <IconButton
            icon="information-circle-outline"
            label={COMMON_TEXT.about}
            onPress={() => navigation.navigate('About')}
          />
        </>
      }
    >
      <Heading level={1} size="xl">
        {title}
      </Heading>
    </HeaderBar>
  );
}
