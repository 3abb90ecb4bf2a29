import type { Draft, Memorial, Tree } from '@/lib/db';
import type { Coordinates } from '@/shared/types/geo';
import { pickChangedFields } from '@/shared/utils/pickChangedFields';

import { treeFormSchema, type TreeFormValues } from '../schema';
import type { NewTree } from '../services/insertTree';
import { getMonthDay } from './memorialDates';
import { getDefaultPlaceName } from './placeName';

type MemorialValues = TreeFormValues['memorial'];

export interface TreeFormEdit {
  /** What the form showed when it opened. */
  initialValues: TreeFormValues;
  values: TreeFormValues;
}

export function getRemembranceDay({ remembranceDay, diedDate }: MemorialValues): string | null {
  return remembranceDay ?? getMonthDay(diedDate);
}

function toMemorialValues(memorial: Memorial | null): MemorialValues {
  const diedDate = memorial?.diedDate ?? '';
  const remembranceDay = memorial?.remembranceDay ?? null;
  return {
    personName: memorial?.personName ?? '',
    bornDate: memorial?.bornDate ?? '',
    diedDate,
    dedication: memorial?.dedication ?? '',
    remembranceDay: remembranceDay === getMonthDay(diedDate) ? null : remembranceDay,
  };
}

function toMemorial(values: MemorialValues): Memorial {
  return {
    ...values,
    bornDate: values.bornDate || null,
    diedDate: values.diedDate || null,
    remembranceDay: getRemembranceDay(values),
  };
}

export function getTreeFormValues(tree: Tree): TreeFormValues {
  return {
    name: tree.name,
    species: tree.species ?? '',
    taxonId: tree.taxonId,
    storyNote: tree.storyNote,
    location: { lat: tree.lat, lng: tree.lng },
    placeName: tree.placeName ?? '',
    reminderDays: tree.reminderDays,
    isMemorial: tree.memorial !== null,
    memorial: toMemorialValues(tree.memorial),
  };
}

/** Returns the current values of `tree`, with the fields that the user changed replaced. */
export function applyFormChanges(
  tree: Tree,
  { initialValues, values }: TreeFormEdit,
): TreeFormValues {
  const currentValues = getTreeFormValues(tree);
  const changes = pickChangedFields(initialValues, values);
  const memorialChanges = pickChangedFields(initialValues.memorial, values.memorial);
  const result = { ...currentValues, ...changes };

  // A taxon id is valid only with the species that it was chosen for.
  if ('species' in changes || 'taxonId' in changes) {
    result.species = values.species;
    result.taxonId = values.taxonId;
  }
  // An edit of a memorial that was removed meanwhile restores it, so that the text is not lost.
  if ('isMemorial' in changes || Object.keys(memorialChanges).length > 0) {
    const baseMemorial = currentValues.isMemorial ? currentValues.memorial : values.memorial;
    result.isMemorial = values.isMemorial;
    result.memorial = { ...baseMemorial, ...memorialChanges };
  } else {
    result.memorial = currentValues.memorial;
  }
  return result;
}

/** Returns the position of the first photo that has one. */
function findDraftLocation(draft: Draft): Coordinates | null {
  for (const { capture } of draft.photos) {
    if (capture.lat !== null && capture.lng !== null) {
      return { lat: capture.lat, lng: capture.lng };
    }
  }
  return null;
}

/** Whatever was already typed into the draft replaces the defaults. */
export function getDraftFormValues(draft: Draft, reminderDays: number | null): TreeFormValues {
  const location = findDraftLocation(draft);
  return {
    name: '',
    species: '',
    taxonId: null,
    storyNote: draft.note,
    location,
    placeName: getDefaultPlaceName(location),
    reminderDays,
    isMemorial: false,
    memorial: toMemorialValues(null),
    ...draft.formValues,
  };
}

/** Validates the form and returns the tree's columns. Throws a `ZodError` for invalid values. */
export function parseTreeForm(formValues: TreeFormValues): Required<NewTree> {
  const values = treeFormSchema.parse(formValues);
  return {
    name: values.name,
    species: values.species || null,
    taxonId: values.species === '' ? null : values.taxonId,
    storyNote: values.storyNote,
    ...values.location,
    placeName: values.placeName || null,
    reminderDays: values.reminderDays,
    memorial: values.isMemorial ? toMemorial(values.memorial) : null,
  };
}
