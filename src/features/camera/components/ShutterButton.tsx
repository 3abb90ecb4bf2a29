import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Touchable } from '@/shared/components';
import { cameraStrings } from '@/shared/constants/strings/camera';
import { radii } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';

export interface ShutterButtonProps {
  isReady: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export function ShutterButton({ isReady, isBusy, onPress }: ShutterButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={cameraStrings.takePhoto}
      aria-busy={isBusy}
      disabled={!isReady || isBusy}
      onPress={onPress}
      style={[styles.ring, { borderColor: colors.onPhoto }]}
    >
      <View style={[styles.disc, { backgroundColor: colors.onPhoto }]}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.onPhotoInverse} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { width: 78, height: 78, padding: 4, borderWidth: 4, borderRadius: radii.pill },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
