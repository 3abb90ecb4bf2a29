import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useTheme } from '../hooks/useTheme';

export interface ScreenProps {
  /** Pinned below the status bar. */
  header?: ReactNode;
  /** Pinned above the home bar or the keyboard. With large text, it scrolls with the content. */
  footer?: ReactNode;
  /** Scrolls a footer that is not pinned into view, so that the user sees its error. */
  hasFooterError?: boolean;
  /**
   * `scroll` adds margins and keeps the focused field visible. `fixed` leaves both to the content.
   * `stage` is `fixed`, but scrolls with large text, which leaves its photo too little height.
   */
  layout?: 'scroll' | 'fixed' | 'stage';
  /** The tab bar already clears the home bar. */
  isTab?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  hasFooterError = false,
  layout = 'scroll',
  isTab = false,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const isScrolling = layout === 'scroll' || (layout === 'stage' && hasLargeText);
  const hasInlineFooter = Boolean(footer) && isScrolling && hasLargeText;
  const hasPinnedFooter = Boolean(footer) && !hasInlineFooter;
  const contentInset = hasPinnedFooter ? 0 : bottomInset;

  function revealFooterError({ nativeEvent }: LayoutChangeEvent): void {
    if (hasFooterError) {
      scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    }
  }

  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {header}
      {isScrolling ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + spacing.xl}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[styles.grow, { paddingBottom: contentInset }]}
        >
          <View style={[styles.grow, layout === 'scroll' && styles.margins, contentStyle]}>
            {children}
          </View>
          {hasInlineFooter && (
            <View style={styles.footer} onLayout={revealFooterError}>
              {footer}
            </View>
          )}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: contentInset }, contentStyle]}>{children}</View>
      )}
      {hasPinnedFooter && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={{ backgroundColor: colors.background, paddingBottom: bottomInset }}
        >
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  margins: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
