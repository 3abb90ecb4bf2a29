import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/shared/components';
import { sizes, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';

export const PROFILE_PICTURE_SIZE = 40;

export interface ProfileRowProps {
  picture: ReactNode;
  name: string;
  details?: string | null;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A person or a tree in a list, with a control of its own at the end. */
export function ProfileRow({
  picture,
  name,
  details,
  trailing,
  onPress,
}: ProfileRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const contentStyle = [styles.content, hasLargeText ? styles.fullWidth : styles.fill];
  const content = (
    <>
      {!hasLargeText && picture}
      <View style={styles.fill}>
        <Text variant="bodyStrong" numberOfLines={hasLargeText ? 4 : 2}>
          {name}
        </Text>
        {typeof details === 'string' && (
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View style={[styles.row, hasLargeText && styles.wrapping]}>
      {onPress === undefined ? (
        <View style={contentStyle}>{content}</View>
      ) : (
        <Touchable
          aria-label={[name, details].filter(Boolean).join(', ')}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  wrapping: { flexWrap: 'wrap' },
  fullWidth: { width: '100%' },
  content: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fill: { flex: 1 },
});
