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

describe.each([
  ['name', 80, '80'],
  ['species', 80, '80'],
  ['placeName', 80, '80'],
  ['storyNote', 2_000, '2,000'],
  ['memorial.personName', 80, '80'],
  ['memorial.dedication', 500, '500'],
])('%s', (path, limit, limitText) => {
  function listErrorsWithEmoji(count: number) {
    const fields = { [path.replace('memorial.', '')]: '🌳'.repeat(count) };
    return listErrors(path.startsWith('memorial.') ? buildValues({}, fields) : buildValues(fields));
  }

  it(`accepts ${limit} emoji`, () => {
    expect(listErrorsWithEmoji(limit)).toEqual([]);
  });

  it('refuses one more, and names the limit', () => {
    expect(listErrorsWithEmoji(limit + 1)).toEqual([
      `${path}: Use ${limitText} characters or fewer.`,
    ]);
  });
});

it.each([
  [{ name: '  ' }, {}, 'name: Give this tree a name.'],
  [{ location: null }, {}, 'location: Drop a pin where the tree stands.'],
  [{}, { personName: '' }, 'memorial.personName: Enter the person’s name.'],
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
