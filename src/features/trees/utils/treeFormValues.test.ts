import { treeFormSchema, type TreeFormValues } from '../schema';
import { parseTreeForm } from './treeFormValues';

function buildValues(
  overrides: Partial<TreeFormValues> = {},
  memorial: Partial<TreeFormValues['memorial']> = {},
): TreeFormValues {
  return {
    name: 'Old oak',
    species: '',
    taxonId: null,
    storyNote: '',
    location: { lat: 51.5, lng: 0 },
    placeName: '',
    reminderDays: null,
    isMemorial: true,
    memorial: {
      personName: 'Alan Whitlock',
      bornDate: '',
      diedDate: '',
      dedication: '',
      remembranceDay: null,
      ...memorial,
    },
    ...overrides,
  };
}

function listErrors(values: TreeFormValues) {
  const issues = treeFormSchema.safeParse(values).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

it('accepts a name of 80 emoji', () => {
  expect(listErrors(buildValues({ name: '🌳'.repeat(80) }))).toEqual([]);
});

it.each([
  [{ name: '  ' }, {}, 'name: Give this tree a name.'],
  [{ name: 'a'.repeat(81) }, {}, 'name: Use 80 characters or fewer.'],
  [{ storyNote: 'a'.repeat(2001) }, {}, 'storyNote: Use 2,000 characters or fewer.'],
  [{ location: null }, {}, 'location: Drop a pin where the tree stands.'],
  [{}, { personName: '' }, 'memorial.personName: Enter the person’s name.'],
  [{}, { dedication: 'a'.repeat(501) }, 'memorial.dedication: Use 500 characters or fewer.'],
  [{}, { bornDate: '48' }, 'memorial.bornDate: Enter a year with four digits.'],
  [
    {},
    { bornDate: '1948-03-02', diedDate: '1947' },
    'memorial.diedDate: This is before the date of birth.',
  ],
])('reports invalid values at their field (%#)', (overrides, memorial, expectedError) => {
  expect(listErrors(buildValues(overrides, memorial))).toEqual([expectedError]);
});

it('accepts a year of death that contains the date of birth', () => {
  expect(listErrors(buildValues({}, { bornDate: '2019-05-01', diedDate: '2019' }))).toEqual([]);
});

it('ignores the memorial fields while the switch is off', () => {
  const values = buildValues({ isMemorial: false }, { personName: '', bornDate: '48' });

  expect(parseTreeForm(values).memorial).toBeNull();
});

it.each([
  ['2020-02-29', null, '02-29'],
  ['2020', null, null],
  ['2020-02-29', '06-21', '06-21'],
])('with death on %s and chosen day %s, remembers on %s', (diedDate, remembranceDay, expected) => {
  const { memorial } = parseTreeForm(buildValues({}, { diedDate, remembranceDay }));

  expect(memorial?.remembranceDay).toBe(expected);
});
