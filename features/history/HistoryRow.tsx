import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { WrapRow } from '../../components/WrapRow';
import { formatDateTime } from '../../lib/formats';
import { useStackNavigation } from '../../lib/routes';
import { HISTORY_TEXT } from '../../lib/text/history';
import { MODE_TONES, SPACING } from '../../lib/theme';
import { AnimalPortrait } from '../animals';
import type { Result } from '../records';

export interface HistoryRowProps {
  result: Result;
  onDelete(result: Result): void;
}

export function HistoryRow({ result, onDelete }: HistoryRowProps) {
  const navigation = useStackNavigation();
  const { id, typeId, mode, createdAt, snapshot } = result;
  const dateTime = formatDateTime(createdAt);

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('Result', { resultId: id })}
        style={styles.summary}
      >
        <AnimalPortrait typeId={typeId} size={56} />
        <View style={styles.details}>
          <AppText isBold>{snapshot.typeName}</AppText>
          <WrapRow>
            <AppText size="xs" color="muted">
              {dateTime}
            </AppText>
            <Badge tone={MODE_TONES[mode]} label={HISTORY_TEXT.modeBadges[mode]} />
          </WrapRow>
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={HISTORY_TEXT.formatDeleteLabel(dateTime, snapshot.typeName)}
        isFlat
        onPress={() => onDelete(result)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    // The swipeable clips an outline drawn outside the row.
    outlineOffset: -SPACING.xs,
  },
  details: { flex: 1, gap: 2 },
});
