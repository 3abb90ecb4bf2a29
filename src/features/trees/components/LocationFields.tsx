import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MapPreview, PinPickerModal } from '@/features/map';
import { usePermission } from '@/lib/platform/hooks';
import { Badge, Button, Card, FormTextField, Text, Touchable } from '@/shared/components';
import { MAX_NAME_LENGTH } from '@/shared/constants/limits';
import { treeFormStrings } from '@/shared/constants/strings/treeForm';
import { spacing } from '@/shared/constants/theme';
import type { Coordinates } from '@/shared/types/geo';

import type { TreeFieldProps } from '../hooks/useTreeForm';
import { getPlaceNameAfterMove } from '../utils/placeName';

const strings = treeFormStrings.location;

export interface LocationFieldsProps extends TreeFieldProps {
  isPickerOpen: boolean;
  onPickerOpenChange: (isOpen: boolean) => void;
}

export function LocationFields({
  form,
  isPickerOpen,
  onPickerOpenChange,
}: LocationFieldsProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'location' });
  const hasPermission = usePermission('location').status === 'granted';
  const openPicker = (): void => onPickerOpenChange(true);

  function movePin(location: Coordinates): void {
    const placeName = getPlaceNameAfterMove(form.getValues('placeName'), field.value, location);
    form.setValue('placeName', placeName, { shouldDirty: true });
    field.onChange(location);
    onPickerOpenChange(false);
  }

  return (
    <>
      <View style={styles.field}>
        <Text variant="captionStrong" color="textSecondary">
          {strings.title}
        </Text>
        {field.value === null ? (
          <Card style={styles.missingCard}>
            <Text color="textSecondary">
              {hasPermission ? strings.missing : strings.missingWithoutPermission}
            </Text>
            <Button
              label={strings.dropPin}
              icon={MapPin}
              variant="secondary"
              onPress={openPicker}
            />
          </Card>
        ) : (
          <Touchable aria-label={treeFormStrings.movePin.title} onPress={openPicker}>
            <MapPreview coordinates={field.value} />
            <Badge
              tone="onPhoto"
              icon={MapPin}
              label={treeFormStrings.movePin.title}
              style={styles.mapBadge}
            />
          </Touchable>
        )}
        {fieldState.error && (
          <Text role="alert" variant="caption" color="danger">
            {fieldState.error.message}
          </Text>
        )}
      </View>
      {field.value !== null && (
        <FormTextField
          control={form.control}
          name="placeName"
          label={treeFormStrings.placeName}
          placeholder={treeFormStrings.placeNamePlaceholder}
          maxCodePoints={MAX_NAME_LENGTH}
          returnKeyType="done"
        />
      )}
      <PinPickerModal
        isVisible={isPickerOpen}
        initialCoordinates={field.value}
        onConfirm={movePin}
        onCancel={() => onPickerOpenChange(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  missingCard: { gap: spacing.md },
  mapBadge: { position: 'absolute', bottom: 10, left: 10 },
});
