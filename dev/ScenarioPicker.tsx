import { useState } from 'react';
import { Button, ScrollView, StyleSheet } from 'react-native';

import { App } from '../App';
import { SPACING, TEXT_COLORS } from '../lib/theme';
import { createDeviceServices } from '../shell/createDeviceServices';
import type { Services } from '../shell/services';
import { SCENARIOS } from './scenarios';

/** Lists the scenarios, then runs the real app on the stand-ins of the chosen one. */
export function ScenarioPicker() {
  const [services, setServices] = useState<Services | null>(null);

  if (services) return <App services={services} />;
  return (
    <ScrollView contentContainerStyle={styles.list}>
      {Object.entries(SCENARIOS).map(([name, createStandIns]) => (
        <Button
          key={name}
          title={name}
          color={TEXT_COLORS.coral}
          onPress={async () =>
            setServices({ ...createDeviceServices(), ...(await createStandIns()) })
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xxl },
});
