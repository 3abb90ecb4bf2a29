import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { durationsMs, radii, shadows, sizes, spacing } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useTheme } from '../hooks/useTheme';
import { getErrorMessage } from '../utils/errors';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DISPLAY_DURATION_MS = 5_000;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the toast that is showing. */
export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Shows toasts below the header, where they cover neither a primary button nor the keyboard. */
export function ToastHost(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    const timer = toast === null ? undefined : setTimeout(hideToast, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.host, { top: insets.top + sizes.button + spacing.sm }]}>
      {toast && (
        <Animated.View
          entering={FadeInUp.duration(durationsMs.medium)}
          exiting={FadeOut.duration(durationsMs.short)}
          pointerEvents={toast.action ? 'auto' : 'none'}
          style={[styles.toast, hasLargeText && styles.stacked, { backgroundColor: colors.text }]}
        >
          <Text role="status" color="background" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable
              onPress={() => {
                hideToast();
                toast.action?.onPress();
              }}
              style={styles.action}
            >
              <Text variant="bodyStrong" color="background">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-end' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
