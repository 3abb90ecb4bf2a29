import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SettingsGroup, Slider, SwitchRow } from '@/shared/components';
import { timelapseStrings as strings } from '@/shared/constants/strings/timelapse';
import { spacing } from '@/shared/constants/theme';

import { MAX_PHOTO_SECONDS, MIN_PHOTO_SECONDS, type TimelapseOptions } from '../schema';

export type TimelapseStyle = Omit<TimelapseOptions, 'visitIds'>;

export interface TimelapseSettingsProps {
  value: TimelapseStyle;
  onChange: (value: TimelapseStyle) => void;
}

export function TimelapseSettings({ value, onChange }: TimelapseSettingsProps): ReactElement {
  return (
    <SettingsGroup>
      <View style={styles.sliderRow}>
        <Slider
          label={strings.frameDuration}
          valueLabel={strings.seconds(value.photoSeconds)}
          value={value.photoSeconds}
          min={MIN_PHOTO_SECONDS}
          max={MAX_PHOTO_SECONDS}
          step={0.1}
          // The native slider reports single-precision values, such as 0.29999998.
          onChange={(seconds) =>
            onChange({ ...value, photoSeconds: Math.round(seconds * 10) / 10 })
          }
        />
      </View>
      <SwitchRow
        label={strings.crossfade}
        value={value.hasCrossfade}
        onChange={(hasCrossfade) => onChange({ ...value, hasCrossfade })}
      />
      <SwitchRow
        label={strings.showDates}
        value={value.hasDates}
        onChange={(hasDates) => onChange({ ...value, hasDates })}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  sliderRow: { paddingVertical: spacing.xs },
});
