import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '../constants/strings/common';
import { spacing } from '../constants/theme';
import { getErrorMessage } from '../utils/errors';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

export interface ConfirmSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'canSwipeToClose'
> {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open, so that it can show `isLoading` and `error`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: Error | null;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = commonStrings.cancel,
  onConfirm,
  isDestructive = false,
  isLoading,
  isConfirmDisabled,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      {children}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
