import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '../constants/strings/common';
import { MAX_OVERLAY_FONT_SCALE, sizes, spacing } from '../constants/theme';
import { useGoBack } from '../hooks/useGoBack';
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
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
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
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  title: { maxWidth: '56%' },
});
