import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AutoFocusHeading } from '../../components/AutoFocusHeading';
import { Badge } from '../../components/Badge';
import { Entrance } from '../../components/Entrance';
import { usePressLock } from '../../components/PressLock';
import { useScrollContentStyle } from '../../components/useScrollContentStyle';
import { useLayout } from '../../lib/layout';
import { QUIZ_TEXT } from '../../lib/text/quiz';
import { SPACING } from '../../lib/theme';
import type { Question } from '../content';
import { MAX_TAG_COUNT } from '../diagnosis';
import { BinaryOptions } from './BinaryOptions';
import { TagFooter } from './TagFooter';
import { TagOptions } from './TagOptions';

interface Props {
  question: Question;
  /** One-based. */
  position: number;
}

/** Mount one instance per question: mounting animates it in and announces it. */
export function QuestionView({ question: { kind, text, options }, position }: Props) {
  const pressLock = usePressLock();
  const contentStyle = useScrollContentStyle();
  const { isNarrow, isShort } = useLayout();
  const isBinary = kind === 'binary';
  const numberText = QUIZ_TEXT.formatQuestionNumber(position);

  // After a slow write, a repeated tap meant for the previous question can arrive now.
  useEffect(() => pressLock.getState().lockPresses(), [pressLock]);

  return (
    <>
      <ScrollView contentContainerStyle={[contentStyle, !isBinary && styles.contentAboveFooter]}>
        <Entrance effect="slide" style={styles.question}>
          <View style={[styles.prompt, isShort && styles.shortPrompt]}>
            {!isShort && <Badge tone="coral" size="sm" label={numberText} />}
            <AutoFocusHeading label={`${numberText}、${text.replaceAll('\n', '')}`}>
              <AppText size={isNarrow ? 'xl' : 'xxl'} isBold isCentered>
                {text}
              </AppText>
            </AutoFocusHeading>
            <AppText size="sm" color="muted" isCentered>
              {isBinary ? QUIZ_TEXT.binaryHint : QUIZ_TEXT.formatTagHint(MAX_TAG_COUNT)}
            </AppText>
          </View>
          {isBinary ? <BinaryOptions options={options} /> : <TagOptions options={options} />}
          <View style={styles.spacer} />
        </Entrance>
      </ScrollView>
      {!isBinary && <TagFooter />}
    </>
  );
}

const styles = StyleSheet.create({
  contentAboveFooter: { paddingBottom: SPACING.xs },
  question: { flexGrow: 1 },
  prompt: {
    flexGrow: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  shortPrompt: { gap: 0 },
  spacer: { flexGrow: 1 },
});
