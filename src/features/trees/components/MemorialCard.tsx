import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Memorial } from '@/lib/db';
import { Card, Text } from '@/shared/components';
import { treeStrings } from '@/shared/constants/strings/trees';
import { spacing, typography } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { getFittingFontScale } from '@/shared/utils/fittingFontScale';

import { formatLifespan } from '../utils/memorialDates';

export interface MemorialCardProps {
  memorial: Omit<Memorial, 'remembranceDay'>;
}

export function MemorialCard({ memorial }: MemorialCardProps): ReactElement {
  const lifespan = formatLifespan(memorial);
  const hasLargeText = useHasLargeText();
  const lineWidth = useWindowDimensions().width - 2 * (spacing.screen + spacing.lg);
  const maxNameScale = getFittingFontScale(
    memorial.personName,
    typography.title.fontSize,
    lineWidth,
  );
  return (
    <Card accessible style={[styles.card, !hasLargeText && styles.wideMargins]}>
      <Text variant="overline" color="textSecondary" align="center">
        {treeStrings.page.inMemoryOf}
      </Text>
      <Text variant="title" align="center" maxFontSizeMultiplier={maxNameScale}>
        {memorial.personName}
      </Text>
      {lifespan !== null && (
        <Text variant="caption" color="textSecondary" align="center">
          {lifespan}
        </Text>
      )}
      {memorial.dedication !== '' && (
        <Text variant="italic" align="center" style={styles.dedication}>
          {memorial.dedication}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  wideMargins: { paddingHorizontal: spacing.xxl },
  dedication: { marginTop: 6, fontSize: 17, lineHeight: 23 },
});
