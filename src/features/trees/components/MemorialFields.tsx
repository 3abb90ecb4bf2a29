import type { ReactElement } from 'react';

import { FormTextField } from '@/shared/components';
import { MAX_DEDICATION_LENGTH, MAX_NAME_LENGTH } from '@/shared/constants/limits';
import { treeFormStrings } from '@/shared/constants/strings/treeForm';

import type { TreeFieldProps } from '../hooks/useTreeForm';
import { MemorialDateField } from './MemorialDateField';
import { RemembranceDayField } from './RemembranceDayField';

const strings = treeFormStrings.memorial;

export function MemorialFields({ form }: TreeFieldProps): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="memorial.personName"
        label={strings.personName}
        placeholder={strings.personNamePlaceholder}
        maxCodePoints={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <MemorialDateField form={form} name="memorial.bornDate" label={strings.born} />
      <MemorialDateField form={form} name="memorial.diedDate" label={strings.died} />
      <FormTextField
        control={form.control}
        name="memorial.dedication"
        label={strings.dedication}
        maxCodePoints={MAX_DEDICATION_LENGTH}
        multiline
      />
      <RemembranceDayField form={form} />
    </>
  );
}
