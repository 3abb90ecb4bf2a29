import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { ToastHost } from '@/shared/components';
import { useIsOpenOnScreen } from '@/shared/hooks/useIsOpenOnScreen';

import { PinPicker, type PinPickerProps } from './PinPicker';

export interface PinPickerModalProps extends PinPickerProps {
  isVisible: boolean;
}

export function PinPickerModal({ isVisible, ...pickerProps }: PinPickerModalProps): ReactElement {
  const isReducedMotion = useReducedMotion();
  const isOpenOnScreen = useIsOpenOnScreen(isVisible);
  return (
    <Modal
      visible={isOpenOnScreen}
      animationType={isReducedMotion ? 'none' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={pickerProps.onCancel}
    >
      {/* A modal is a separate native window, so it needs its own gesture root and toast host. */}
      <GestureHandlerRootView>
        <PinPicker {...pickerProps} />
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}
