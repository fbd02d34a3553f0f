import type { Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MIN_TOUCH_SIZE } from '../../lib/layout';
import { CATALOGUE_TEXT } from '../../lib/text/catalogue';
import { COLORS, RADII, SPACING, TEXT_COLORS, TEXT_SIZES } from '../../lib/theme';

interface Props {
  inputRef: Ref<TextInput>;
  hasText: boolean;
  onChangeText(text: string): void;
  onClear(): void;
}

/** Uncontrolled, because writing the value back can interrupt IME composition. */
export function SearchField({ inputRef, hasText, onChangeText, onClear }: Props) {
  return (
    <View style={styles.field}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={CATALOGUE_TEXT.search}
        placeholder={CATALOGUE_TEXT.search}
        placeholderTextColor={TEXT_COLORS.muted}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" size={18} color="muted" />
      </View>
      {hasText && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            label={CATALOGUE_TEXT.clearSearch}
            isFlat
            onPress={onClear}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  // No fontFamily: the bundled font is a subset, and a query can hold any kanji.
  input: {
    minHeight: 48,
    paddingHorizontal: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    backgroundColor: COLORS.card,
    color: TEXT_COLORS.body,
    fontSize: TEXT_SIZES.md.fontSize,
  },
  searchIcon: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
});
