import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, DisplayTitle, Icon, Screen, Text } from '@/shared/components';
import { onboardingStrings } from '@/shared/constants/strings/onboarding';
import { spacing } from '@/shared/constants/theme';

import { WelcomeIllustration } from './WelcomeIllustration';

const FACTS = [
  { icon: Lock, text: onboardingStrings.privacy },
  { icon: Smartphone, text: onboardingStrings.offline },
];
const INVITE_FACT = { icon: Mail, text: onboardingStrings.invited };
/** The height that the text and the buttons need, at the default text size. */
const RESERVED_HEIGHT = 490;
const MIN_ILLUSTRATION_SIZE = 170;

export interface WelcomeStepProps {
  /** Whether an invite link opened the app. */
  isInvited: boolean;
  onStart: () => void;
  onSignIn: () => void;
}

export function WelcomeStep({ isInvited, onStart, onSignIn }: WelcomeStepProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const availableSize = Math.min(width - spacing.xl, height - RESERVED_HEIGHT);
  return (
    <Screen
      footer={
        <>
          <Button
            label={isInvited ? onboardingStrings.openInvite : onboardingStrings.start}
            onPress={onStart}
          />
          {!isInvited && (
            <Button label={onboardingStrings.signIn} variant="ghost" onPress={onSignIn} />
          )}
        </>
      }
    >
      <View style={styles.illustration}>
        <WelcomeIllustration size={Math.max(availableSize, MIN_ILLUSTRATION_SIZE)} />
      </View>
      <DisplayTitle>{onboardingStrings.headline}</DisplayTitle>
      {(isInvited ? [INVITE_FACT, ...FACTS] : FACTS).map(({ icon, text }) => (
        <View key={text} style={styles.fact}>
          <Icon icon={icon} color="textSecondary" />
          <Text color="textSecondary" style={styles.factText}>
            {text}
          </Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  factText: { flex: 1 },
});
