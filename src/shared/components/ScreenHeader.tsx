import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '../constants/strings/common';
import { MAX_FONT_SCALE, sizes, spacing } from '../constants/theme';
import { useGoBack } from '../hooks/useGoBack';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  leading?: 'back' | 'close';
  /** Replaces going back. */
  onLeadingPress?: () => void;
  /** Where going back leads when there is no history. */
  fallbackHref?: Href;
  trailing?: ReactNode;
}

/** The compact bar of a pushed screen. */
export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress,
  fallbackHref,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const goBack = useGoBack(fallbackHref);
  const hasLargeText = useHasLargeText();
  const sideStyle = [styles.side, !hasLargeText && styles.fill];
  return (
    <View style={styles.bar}>
      <View style={sideStyle}>
        <IconButton
          icon={leading === 'back' ? ChevronLeft : X}
          label={commonStrings[leading]}
          onPress={onLeadingPress ?? goBack}
        />
      </View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          align="center"
          numberOfLines={hasLargeText ? 2 : 1}
          style={hasLargeText ? styles.fill : styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[sideStyle, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  fill: { flex: 1 },
  side: { minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  title: { maxWidth: '56%' },
});
