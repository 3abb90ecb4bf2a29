import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePermission } from '@/lib/platform/hooks';
import { Button, DisplayTitle, RingsMark, Screen, showErrorToast, Text } from '@/shared/components';
import { onboardingStrings } from '@/shared/constants/strings/onboarding';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';

const ICONS = { camera: Camera, location: MapPin, notifications: Bell };
const MARK_HEIGHT_FRACTION = 0.32;

export interface PermissionStepProps {
  kind: keyof typeof ICONS;
  progressLabel: string;
  /** Called after any answer to the system's prompt, and on a skip. */
  onNext: () => void;
}

export function PermissionStep({ kind, progressLabel, onNext }: PermissionStepProps): ReactElement {
  const { height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const permission = usePermission(kind);
  const request = useMutation({ mutationFn: permission.request });
  const { title, message } = onboardingStrings.permissions[kind];

  return (
    <Screen
      footer={
        <>
          <Button
            label={onboardingStrings.continue}
            isLoading={request.isPending}
            onPress={() =>
              request.mutate(undefined, { onSuccess: onNext, onError: showErrorToast })
            }
          />
          <Button label={onboardingStrings.skip} variant="ghost" onPress={onNext} />
        </>
      }
    >
      <View style={styles.mark}>
        {!hasLargeText && (
          <RingsMark size={height * MARK_HEIGHT_FRACTION} ringCount={6} icon={ICONS[kind]} />
        )}
      </View>
      <Text variant="overline" color="textSecondary">
        {progressLabel}
      </Text>
      <DisplayTitle>{title}</DisplayTitle>
      <Text color="textSecondary">{message}</Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { flexGrow: 1, justifyContent: 'center' },
});
