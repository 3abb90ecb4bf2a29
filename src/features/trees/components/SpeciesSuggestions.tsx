import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import type { SpeciesSuggestion } from '@/lib/platform';
import { useIsOffline, usePlatform } from '@/lib/platform/hooks';
import { Text, Touchable } from '@/shared/components';
import { treeFormStrings } from '@/shared/constants/strings/treeForm';
import { radii, sizes, spacing } from '@/shared/constants/theme';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';
import { useTheme } from '@/shared/hooks/useTheme';

import type { TreeFieldProps } from '../hooks/useTreeForm';

const DEBOUNCE_MS = 350;
const MIN_QUERY_LENGTH = 2;

export interface SpeciesSuggestionsProps extends TreeFieldProps {
  isFieldFocused: boolean;
}

/** A strip above the keyboard, where it cannot be hidden. Without suggestions it shows nothing. */
export function SpeciesSuggestions({
  form,
  isFieldFocused,
}: SpeciesSuggestionsProps): ReactElement | null {
  const { colors } = useTheme();
  const { speciesSource } = usePlatform();
  const isOffline = useIsOffline();
  const [species, taxonId] = useWatch({ control: form.control, name: ['species', 'taxonId'] });
  const query = useDebouncedValue(isFieldFocused ? species.trim() : '', DEBOUNCE_MS);
  const isEnabled = query.length >= MIN_QUERY_LENGTH && taxonId === null && !isOffline;
  const { data: suggestions = [] } = useQuery({
    queryKey: ['speciesSuggestions', query],
    queryFn: () => speciesSource.suggest(query),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  if (!isEnabled || suggestions.length === 0) {
    return null;
  }

  function chooseSuggestion(suggestion: SpeciesSuggestion): void {
    const name = suggestion.commonName ?? suggestion.scientificName;
    form.setValue('species', name, { shouldDirty: true, shouldValidate: true });
    form.setValue('taxonId', suggestion.taxonId, { shouldDirty: true });
  }

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={treeFormStrings.speciesSuggestions}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {suggestions.map((suggestion) => (
        <Touchable
          key={suggestion.taxonId}
          onPress={() => chooseSuggestion(suggestion)}
          style={[styles.suggestion, { backgroundColor: colors.surfaceMuted }]}
        >
          {suggestion.commonName !== null && (
            <Text variant="captionStrong">{suggestion.commonName}</Text>
          )}
          <Text variant="italic" color="textSecondary" style={styles.scientificName}>
            {suggestion.scientificName}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  suggestion: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  scientificName: { fontSize: 14, lineHeight: 18 },
});
