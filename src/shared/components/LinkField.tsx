import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { commonStrings } from '../constants/strings/common';
import { radii, sizes, spacing } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { showErrorToast, showToast } from './Toast';
import { Touchable } from './Touchable';

export interface LinkFieldProps {
  url: string;
}

/** Shows a link. A tap copies it. */
export function LinkField({ url }: LinkFieldProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();

  function copyLink(): void {
    setStringAsync(url).then(() => showToast(commonStrings.linkCopied), showErrorToast);
  }

  return (
    <Touchable
      aria-label={commonStrings.copyLink}
      onPress={copyLink}
      style={[styles.field, { backgroundColor: colors.surfaceMuted }]}
    >
      {!hasLargeText && (
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.url}>
          {url.replace(/^https?:\/\//, '')}
        </Text>
      )}
      <Icon icon={Copy} size={16} />
      <Text variant="captionStrong">{commonStrings.copyLink}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  url: { flex: 1 },
});
