import {
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, sizes, spacing } from '../constants/theme';
import { useIsOpenOnScreen } from '../hooks/useIsOpenOnScreen';
import { useSheetStackEntry } from '../hooks/useSheetStack';
import { ThemeContext, useTheme } from '../hooks/useTheme';
import { SheetBackdrop, SheetBackground, SheetContainer, SheetHandle } from './SheetChrome';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  /** Called for a tap outside, Android's back button and a swipe down. */
  onClose: () => void;
  title?: string;
  /** A swipe cannot be refused, so turn it off where `onClose` asks before it discards text. */
  canSwipeToClose?: boolean;
  /** Turn it off where the sheet is about something that shows behind it. */
  isScreenDimmed?: boolean;
  /** Rendered at the root of the app: it has the app's contexts, but not those of the screen. */
  children: ReactNode;
}

/** It leaves while another screen covers its own, as after a link, and returns with its screen. */
export function Sheet({
  isOpen,
  onClose,
  title,
  canSwipeToClose = true,
  isScreenDimmed = true,
  children,
}: SheetProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const isVisible = useIsOpenOnScreen(isOpen);
  const sheetId = useSheetStackEntry(isVisible);
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const onCloseRef = useRef(onClose);

  useEffect(() => {
    onCloseRef.current = onClose;
  });

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const modal = modalRef.current;
    Keyboard.dismiss();
    isPresentedRef.current = true;
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCloseRef.current();
      return true;
    });
    return () => {
      subscription.remove();
      if (isPresentedRef.current) {
        isPresentedRef.current = false;
        Keyboard.dismiss();
        modal?.dismiss();
      }
    };
  }, [isVisible]);

  // The library mounts a new container or backdrop whenever its function changes.
  const renderContainer = useCallback(
    (props: PropsWithChildren) => <SheetContainer {...props} sheetId={sheetId} />,
    [sheetId],
  );
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} isTinted={isScreenDimmed} onPress={() => onCloseRef.current()} />
    ),
    [isScreenDimmed],
  );

  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + sizes.touchTarget}
      enablePanDownToClose={canSwipeToClose}
      enableContentPanningGesture={canSwipeToClose}
      onDismiss={handleDismiss}
      containerComponent={renderContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={[styles.background, { backgroundColor: theme.colors.background }]}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <ThemeContext value={theme}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.lg },
            ]}
          >
            {title !== undefined && (
              <Text role="heading" variant="title">
                {title}
              </Text>
            )}
            {children}
          </View>
        </ThemeContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
});
