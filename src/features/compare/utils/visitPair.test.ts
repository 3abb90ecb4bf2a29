import { resolveVisitPair } from './visitPair';

function resolveIds(visitIds, ids) {
  const pair = resolveVisitPair(
    visitIds.map((id) => ({ visit: { id } })),
    ids,
  );
  return pair && [pair.then.visit.id, pair.now.visit.id];
}

it('defaults to the first and the last visit', () => {
  expect(resolveIds(['a', 'b', 'c'], {})).toEqual(['a', 'c']);
});

it('orders the chosen visits by date', () => {
  expect(resolveIds(['a', 'b', 'c'], { then: 'c', now: 'b' })).toEqual(['b', 'c']);
});

it('replaces an unknown id and keeps the other', () => {
  expect(resolveIds(['a', 'b', 'c'], { then: 'deleted', now: 'b' })).toEqual(['a', 'b']);
});

it.each([{ then: 'c', now: 'c' }, { then: 'c' }, { now: 'a' }])(
  'never pairs a visit with itself for %j',
  (ids) => {
    expect(new Set(resolveIds(['a', 'b', 'c'], ids)).size).toBe(2);
  },
);

it('returns null for a single visit', () => {
  expect(resolveIds(['a'], { then: 'a', now: 'a' })).toBeNull();
});
