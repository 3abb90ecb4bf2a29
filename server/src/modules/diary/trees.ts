import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';

import { groupBy } from '../../collections.ts';
import { memberships, trees, visits, type TreeRow } from '../../db/schema/trees.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../time.ts';
import { assertMember, createTreeNotFoundError } from '../permissions/rules.ts';
import { findTreeAccess } from '../permissions/service.ts';
import { selectCoverPhotoId } from '../stories/visits.ts';
import { PERSON_COLUMNS, toPerson, type Person } from '../users/schemas.ts';

export type TreeOrder = 'lastVisit' | 'dueDate' | 'name';

export interface DiaryTreeSummary {
  id: string;
  name: string;
  species: string | null;
  coverPhotoId: string | null;
  lastVisitAt: Date | null;
  lastVisitAtLocal: string | null;
  dueAt: Date | null;
  isDue: boolean;
}

export interface SharedTree {
  id: string;
  name: string;
  keepers: Person[];
}

type Comparator = (first: DiaryTreeSummary, second: DiaryTreeSummary) => number;

const nameCollator = new Intl.Collator('en', { numeric: true });

/** Trees without the date come last. */
const COMPARATORS: Record<TreeOrder, Comparator> = {
  name: (first, second) => nameCollator.compare(first.name, second.name),
  lastVisit: (first, second) =>
    (second.lastVisitAt?.getTime() ?? Number.MIN_SAFE_INTEGER) -
    (first.lastVisitAt?.getTime() ?? Number.MIN_SAFE_INTEGER),
  dueDate: (first, second) =>
    (first.dueAt?.getTime() ?? Number.MAX_SAFE_INTEGER) -
    (second.dueAt?.getTime() ?? Number.MAX_SAFE_INTEGER),
};

function matchCurrentMembers(): SQL | undefined {
  return and(eq(memberships.treeId, trees.id), isNull(memberships.endedAt));
}

/** Lists the live trees that the user owns or keeps. */
export async function listDiaryTrees(
  { db, clock }: Dependencies,
  userId: string,
  order: TreeOrder,
): Promise<DiaryTreeSummary[]> {
  const lastVisit = db
    .select({ takenAt: visits.takenAt, takenAtLocal: visits.takenAtLocal })
    .from(visits)
    .where(and(eq(visits.treeId, trees.id), isNull(visits.deletedAt)))
    .orderBy(sql`${visits.takenAt} DESC`)
    .limit(1)
    .as('last_visit');
  const rows = await db
    .select({
      id: trees.id,
      name: trees.name,
      species: trees.species,
      reminderDays: trees.reminderDays,
      coverPhotoId: selectCoverPhotoId(isNull(visits.deletedAt)),
      lastVisitAt: lastVisit.takenAt,
      lastVisitAtLocal: lastVisit.takenAtLocal,
    })
    .from(trees)
    .innerJoin(memberships, matchCurrentMembers())
    .leftJoinLateral(lastVisit, sql`true`)
    .where(and(eq(memberships.userId, userId), isNull(trees.deletedAt)))
    .orderBy(trees.id);

  const summaries = rows.map(({ reminderDays, ...tree }) => {
    const { lastVisitAt } = tree;
    const dueAt =
      reminderDays && lastVisitAt ? addMilliseconds(lastVisitAt, reminderDays * DAY_MS) : null;
    return { ...tree, dueAt, isDue: dueAt !== null && dueAt <= clock.now() };
  });
  return summaries.sort(
    (first, second) => COMPARATORS[order](first, second) || COMPARATORS.name(first, second),
  );
}

/** Throws `not_found` unless the user is a member of the live tree. */
export async function getMemberTree(
  { db }: Dependencies,
  userId: string,
  treeId: string,
): Promise<TreeRow> {
  assertMember(await findTreeAccess(db, userId, treeId));
  const [tree] = await db.select().from(trees).where(eq(trees.id, treeId));
  if (!tree) throw createTreeNotFoundError();
  return tree;
}

/** Lists the user's own trees that have other keepers, to whom they could be transferred. */
export async function listSharedTrees({ db }: Dependencies, userId: string): Promise<SharedTree[]> {
  const rows = await db
    .select({ id: trees.id, name: trees.name, keeper: PERSON_COLUMNS })
    .from(trees)
    .innerJoin(memberships, matchCurrentMembers())
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(trees.ownerId, userId), isNull(trees.deletedAt), ne(users.id, userId)))
    .orderBy(trees.name, memberships.joinedAt);

  return [...groupBy(rows, ({ id }) => id)].map(([id, treeRows]) => ({
    id,
    name: treeRows[0]?.name ?? '',
    keepers: treeRows.map(({ keeper }) => toPerson(keeper)),
  }));
}
