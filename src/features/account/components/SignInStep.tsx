import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, DisplayTitle, RingsMark, Screen, ScreenHeader, Text } from '@/shared/components';
import { spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { getErrorMessage } from '@/shared/utils/errors';

const MARK_SIZE = 120;

export interface SignInStepProps {
  icon: LucideIcon;
  title: string;
  message: string;
  error?: Error | null;
  /** Without it, the header closes the screen. */
  onBack?: () => void;
  footer: ReactNode;
  children?: ReactNode;
}

export function SignInStep(props: SignInStepProps): ReactElement {
  const { icon, title, message, error, onBack, footer, children } = props;
  const hasLargeText = useHasLargeText();
  return (
    <Screen
      header={<ScreenHeader leading={onBack ? 'back' : 'close'} onLeadingPress={onBack} />}
      footer={footer}
    >
      {!hasLargeText && (
        <View style={styles.mark}>
          <RingsMark size={MARK_SIZE} icon={icon} />
        </View>
      )}
      <View style={styles.texts}>
        <DisplayTitle>{title}</DisplayTitle>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { alignSelf: 'flex-start' },
  texts: { gap: spacing.sm },
});
