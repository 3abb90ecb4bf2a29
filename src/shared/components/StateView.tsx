import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { Button, type ButtonProps } from './Button';
import { RingsMark } from './RingsMark';
import { Text } from './Text';

type StateAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isLoading'>;

export interface StateViewProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: StateAction;
  secondaryAction?: StateAction;
}

/** An empty, error, offline or permission-denied state. It fills its parent, and scrolls. */
export function StateView({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: StateViewProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {!hasLargeText && <RingsMark icon={icon} />}
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.screen,
  },
  text: { width: '100%', maxWidth: 310, gap: spacing.sm },
  actions: { minWidth: 230, maxWidth: '100%', gap: 10 },
});
