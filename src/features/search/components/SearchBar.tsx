import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { searchStrings } from '@/shared/constants/strings/search';
import { radii, sizes, spacing } from '@/shared/constants/theme';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useTheme } from '@/shared/hooks/useTheme';

export interface SearchBarProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchBar({ text, onChangeText }: SearchBarProps): ReactElement {
  const { colors, isDark } = useTheme();
  const goBack = useGoBack();
  const hasLargeText = useHasLargeText();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.bar, hasLargeText && styles.barWithBackButton]}>
      {hasLargeText && (
        <IconButton icon={ChevronLeft} label={commonStrings.cancel} onPress={goBack} />
      )}
      <View style={[styles.field, { backgroundColor: colors.surface }]}>
        <Icon icon={Search} size={18} />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={searchStrings.fieldLabel}
          placeholder={hasLargeText ? searchStrings.shortFieldLabel : searchStrings.fieldLabel}
          value={text}
          onChangeText={onChangeText}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[styles.input, { color: colors.text }]}
        />
        {text !== '' && <IconButton icon={X} label={searchStrings.clear} onPress={clearText} />}
      </View>
      {!hasLargeText && (
        <Touchable onPress={goBack} style={styles.cancel}>
          <Text>{commonStrings.cancel}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  barWithBackButton: { alignItems: 'center', gap: 0, paddingLeft: spacing.xs },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  cancel: { minWidth: sizes.touchTarget, justifyContent: 'center' },
});
