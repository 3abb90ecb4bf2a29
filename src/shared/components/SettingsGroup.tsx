import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Card } from './Card';
import { Text } from './Text';

export interface SettingsGroupProps {
  title?: string;
  footnote?: string;
  /** A hairline separates the direct children. */
  children: ReactNode;
}

export function SettingsGroup({ title, footnote, children }: SettingsGroupProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="overline" color="textSecondary">
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View
            key={(row as ReactElement).key}
            style={index > 0 && [styles.separator, { borderColor: colors.border }]}
          >
            {row}
          </View>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { paddingVertical: 0 },
  separator: { borderTopWidth: StyleSheet.hairlineWidth },
});
