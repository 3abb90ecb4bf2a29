import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, radii, shadows, sizes } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'paper' | 'muted' | 'primary' | 'onPhoto';

const VARIANT_COLORS: Record<IconButtonVariant, { fill?: ColorName; content: ColorName }> = {
  plain: { content: 'text' },
  paper: { fill: 'surface', content: 'text' },
  muted: { fill: 'surfaceMuted', content: 'text' },
  primary: { fill: 'primary', content: 'onPrimary' },
  onPhoto: { fill: 'scrim', content: 'onPhoto' },
};

export interface IconButtonProps {
  icon: LucideIcon;
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  /** Adds the shadow of a control that lies over the map. */
  isFloating?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isFloating = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        isFloating && styles.floating,
        style,
      ]}
    >
      <Icon icon={icon} color={content} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  floating: { boxShadow: shadows.floating },
});
