import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldErrors, useController } from 'react-hook-form';

import { Banner, Button, FormTextField, Screen, TextField } from '@/shared/components';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/shared/constants/limits';
import { treeFormStrings as strings } from '@/shared/constants/strings/treeForm';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { getErrorMessage } from '@/shared/utils/errors';

import type { TreeFieldProps } from '../hooks/useTreeForm';
import type { TreeFormValues } from '../schema';
import { LocationFields } from './LocationFields';
import { ReminderFields } from './ReminderFields';
import { SpeciesSuggestions } from './SpeciesSuggestions';

export interface TreeFormProps extends TreeFieldProps {
  header: ReactNode;
  saveLabel: string;
  isSaving: boolean;
  saveError: Error | null;
  onSave: (values: TreeFormValues) => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** The whole screen of Add Tree and of Edit. */
export function TreeForm({
  form,
  header,
  saveLabel,
  isSaving,
  saveError,
  onSave,
  children,
}: TreeFormProps): ReactElement {
  const [isPinPickerOpen, setIsPinPickerOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  const [isSpeciesFocused, setIsSpeciesFocused] = useState(false);
  const {
    field: { ref: speciesRef, value: species, onChange: setSpecies },
    fieldState: { error: speciesError },
  } = useController({ control: form.control, name: 'species' });

  function changeSpecies(text: string): void {
    setSpecies(text);
    // Typed text no longer names the suggestion that was chosen.
    form.setValue('taxonId', null);
  }

  /** An invalid text field gets the focus. The pin cannot, so its picker opens instead. */
  function handleInvalidValues(errors: FieldErrors<TreeFormValues>): void {
    setIsPinPickerOpen(Object.keys(errors).every((name) => name === 'location'));
  }

  // They lie above the keyboard, or below their field where the footer is not pinned.
  const suggestions = <SpeciesSuggestions form={form} isFieldFocused={isSpeciesFocused} />;
  const footer = (
    <>
      {!hasLargeText && suggestions}
      {saveError && <Banner tone="danger" message={getErrorMessage(saveError)} />}
      <Button
        label={saveLabel}
        isLoading={isSaving}
        onPress={form.handleSubmit(onSave, handleInvalidValues)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {children}
      <FormTextField
        control={form.control}
        name="name"
        label={strings.name}
        placeholder={strings.namePlaceholder}
        maxCodePoints={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('species')}
      />
      <TextField
        ref={speciesRef}
        label={strings.species}
        placeholder={strings.speciesPlaceholder}
        value={species}
        error={speciesError?.message}
        maxCodePoints={MAX_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeSpecies}
        onFocus={() => setIsSpeciesFocused(true)}
        onBlur={() => setIsSpeciesFocused(false)}
      />
      {hasLargeText && suggestions}
      <FormTextField
        control={form.control}
        name="storyNote"
        label={strings.storyNote}
        placeholder={strings.storyNotePlaceholder}
        maxCodePoints={MAX_NOTE_LENGTH}
        multiline
      />
      <LocationFields
        form={form}
        isPickerOpen={isPinPickerOpen}
        onPickerOpenChange={setIsPinPickerOpen}
      />
      <ReminderFields form={form} />
    </Screen>
  );
}
