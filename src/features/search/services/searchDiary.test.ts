import { deleteTree } from '@/features/trees/core';
import { deleteVisit } from '@/features/visits/core';
import { createTestDiary, createTestTree, createTestVisit, type TestDiary } from '@test/factories';
import { seedLargeDiary } from '@test/seedLargeDiary';

import type { SearchQuery } from '../utils/searchQuery';
import { searchDiary } from './searchDiary';

let diary: TestDiary;

beforeEach(async () => {
  diary = await createTestDiary();
});

function runSearch(text: string, chips: Partial<SearchQuery> = {}) {
  return searchDiary(
    diary,
    { text, year: null, month: null, ...chips },
    { treeLimit: 3, visitLimit: 3 },
  );
}

async function findTreeNames(text: string, chips?: Partial<SearchQuery>) {
  return (await runSearch(text, chips))?.trees.map(({ tree }) => tree.name);
}

async function findNotes(text: string, chips?: Partial<SearchQuery>) {
  return (await runSearch(text, chips))?.visits.map((visit) => visit.note);
}

describe('text', () => {
  it.each([
    ['Chêne', 'chene'],
    ['Łódź', 'lodz'],
    ['Straße', 'strasse'],
    ['ДУБ', 'дуб'],
    ['Nan’s oak', "nan's"],
    ['Copper beech', 'BEECH pper'],
  ])('finds the tree %s by "%s"', async (name, text) => {
    await createTestTree(diary, { name });

    expect(await findTreeNames(text)).toEqual([name]);
  });

  it.each([
    ['公園の桜が満開', '桜'],
    ['公園の桜が満開', '満開 公園'],
    ['公園の桜が満開', '満開\u3000公園'],
    ['할머니의 은행나무', '나무'],
    ['<script>"a", \'b\'\n🌳 ../', '<script> 🌳 ../'],
  ])('finds the note %j by %j', async (note, text) => {
    await createTestVisit(diary, await createTestTree(diary), { note });

    expect(await findNotes(text)).toEqual([note]);
  });

  it.each(['quercus', 'thornbury', 'swing', 'whitlock', 'long way'])(
    'finds a tree by "%s" in its other fields',
    async (text) => {
      await createTestTree(diary, {
        name: 'Dad’s oak',
        species: 'Quercus robur',
        placeName: 'Thornbury',
        storyNote: 'It had a swing.',
        memorial: {
          personName: 'Alan Whitlock',
          dedication: 'The long way home',
          bornDate: null,
          diedDate: null,
          remembranceDay: null,
        },
      });

      expect(await findTreeNames(text)).toEqual(['Dad’s oak']);
    },
  );

  it('takes % as plain text', async () => {
    await createTestTree(diary, { name: 'Old oak' });
    await createTestTree(diary, { name: '100% elm' });

    expect(await findTreeNames('%')).toEqual(['100% elm']);
  });

  it('takes SQL as plain text', async () => {
    await createTestTree(diary);

    expect(await findTreeNames("x') or 1=1 --")).toEqual([]);
  });

  it('needs every word', async () => {
    await createTestTree(diary, { name: 'Old oak' });

    expect(await findTreeNames('old elm')).toEqual([]);
  });

  it('accepts a pasted text of 2,000 words', async () => {
    const text = Array.from({ length: 2_000 }, (_, index) => `word${index}`).join(' ');

    expect(await findNotes(text)).toEqual([]);
  });

  it('returns null for a blank query', async () => {
    expect(await runSearch('  ')).toBeNull();
  });

  it('lists a tree with the word in its name first', async () => {
    await createTestTree(diary, { name: 'Ash', storyNote: 'Beside the oak' });
    await createTestTree(diary, { name: 'Old oak' });

    expect(await findTreeNames('oak')).toEqual(['Old oak', 'Ash']);
  });
});

describe('with visits in several months', () => {
  let treeId: string;

  beforeEach(async () => {
    treeId = await createTestTree(diary, { name: 'Hill cherry', storyNote: 'Best blossom here' });
    await createTestVisit(diary, treeId, {
      takenAtLocal: '2024-04-20T10:00:00',
      note: 'Late blossom',
    });
    await createTestVisit(diary, treeId, { takenAtLocal: '2025-04-02T10:00:00', note: 'Buds' });
    await createTestVisit(diary, treeId, {
      takenAtLocal: '2025-04-21T10:00:00',
      note: 'Full blossom',
    });
    await createTestVisit(diary, treeId, {
      takenAtLocal: '2025-05-05T10:00:00',
      note: 'Blossom gone',
    });
  });

  it('narrows by the month and year chips', async () => {
    expect(await findNotes('blossom', { month: 4, year: 2025 })).toEqual(['Full blossom']);
  });

  it.each(['blossom April 2025', '2025 apr, blossom'])(
    'takes the dates in "%s" like chips',
    async (text) => {
      expect(await findNotes(text)).toEqual(['Full blossom']);
    },
  );

  it('lists every visit of a month, newest first', async () => {
    expect(await findNotes('', { month: 4 })).toEqual(['Full blossom', 'Buds', 'Late blossom']);
  });

  it('leaves out a tree without a visit in the period', async () => {
    expect(await findTreeNames('cherry', { month: 5, year: 2024 })).toEqual([]);
  });

  it('combines a word of the tree with a word of the note', async () => {
    expect(await findNotes('cherry buds')).toEqual(['Buds']);
  });

  it('lists the visits of a named tree in a period', async () => {
    expect(await findNotes('cherry', { month: 5 })).toEqual(['Blossom gone']);
  });

  it('lists no visits for the name of their tree alone', async () => {
    expect(await findNotes('cherry')).toEqual([]);
  });

  it('still finds a name that is also a month', async () => {
    await createTestTree(diary, { name: 'June’s rowan' });

    expect(await findTreeNames('june')).toEqual(['June’s rowan']);
  });

  it('counts the matches beyond the limit', async () => {
    const results = await runSearch('2024 2025');

    expect([results?.visits.length, results?.visitCount]).toEqual([3, 4]);
  });

  it('leaves out a deleted visit', async () => {
    const { visitId } = await createTestVisit(diary, treeId, { note: 'Storm' });
    await deleteVisit(diary, visitId);

    expect(await findNotes('storm')).toEqual([]);
  });

  it('leaves out a deleted tree and its visits', async () => {
    await deleteTree(diary, treeId);

    expect(await runSearch('blossom')).toMatchObject({ treeCount: 0, visitCount: 0 });
  });
});

it('finds a month in years that are far apart', async () => {
  const treeId = await createTestTree(diary);
  await createTestVisit(diary, treeId, { takenAtLocal: '1926-04-30T23:59:59', note: 'Planted' });
  await createTestVisit(diary, treeId, { takenAtLocal: '2026-04-01T00:00:00', note: 'A century' });

  expect(await findNotes('', { month: 4 })).toEqual(['A century', 'Planted']);
});

it('finds nothing for a month in a diary without visits', async () => {
  expect(await findNotes('', { month: 4 })).toEqual([]);
});

describe('counting visits', () => {
  const query = { text: '2019 2020 2021 2022 2023 2024 2025 2026', year: null, month: null };

  it.each([
    [500, false],
    [501, true],
  ])('counts 500 of %i matches', async (visitCount, hasUncountedVisits) => {
    await seedLargeDiary(diary, { treeCount: 5, visitCount });

    expect(await runSearch(query.text)).toMatchObject({ visitCount: 500, hasUncountedVisits });
  });

  it('lists the matches past the 500th', async () => {
    await seedLargeDiary(diary, { treeCount: 5, visitCount: 520 });

    const results = await searchDiary(diary, query, { treeLimit: 3, visitLimit: 540 });

    expect([results?.visits.length, results?.visitCount]).toEqual([520, 520]);
  });
});

it('finds a visit by its local date, which here is a year before its UTC date', async () => {
  const capture = { takenAtLocal: '2024-12-31T23:30:00', utcOffsetMinutes: -300 };
  await createTestVisit(diary, await createTestTree(diary), { ...capture, note: 'Fireworks' });

  expect(await findNotes('december 2024')).toEqual(['Fireworks']);
  expect(await findNotes('2025')).toEqual([]);
});
