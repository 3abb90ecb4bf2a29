import { and, eq, type SQL } from 'drizzle-orm';

import { runTransaction, type Queryable } from '../../db/client.ts';
import { reports, takedowns } from '../../db/schema/social.ts';
import { trees, visits } from '../../db/schema/trees.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { isVisibleVisit } from '../permissions/publicConditions.ts';
import { getVisiblePerson } from '../stories/people.ts';
import { formatStoryUrl, getVisibleTree } from '../stories/service.ts';
import type { Report, Target } from './schemas.ts';

const TARGET_TABLES = { story: trees, visit: visits, person: users };

export interface OpenReport extends Required<Report> {
  createdAt: Date;
  /** Where the operator can see the target; null for a visit that no longer exists. */
  url: string | null;
}

function matchTarget(
  table: typeof reports | typeof takedowns,
  { targetType, targetId }: Target,
): SQL | undefined {
  return and(eq(table.targetId, targetId), eq(table.targetType, targetType));
}

/** Checks as an anonymous viewer, so that a user can block first and report afterwards. */
async function assertPublic(db: Queryable, { targetType, targetId }: Target): Promise<void> {
  if (targetType === 'story') {
    await getVisibleTree(db, null, targetId);
  } else if (targetType === 'person') {
    await getVisiblePerson(db, null, targetId);
  } else {
    const [visit] = await db
      .select({ id: visits.id })
      .from(visits)
      .innerJoin(trees, eq(trees.id, visits.treeId))
      .where(and(eq(visits.id, targetId), isVisibleVisit(null)));
    if (!visit) throw new ApiError('not_found', 'No such visit.');
  }
}

/** A second report of the same target by the same user replaces the first. */
export async function createReport(
  { db, clock, logger }: Dependencies,
  reporterId: string,
  { reason, note = '', ...target }: Report,
): Promise<void> {
  await assertPublic(db, target);
  await db
    .insert(reports)
    .values({ ...target, reporterId, reason, note, createdAt: clock.now() })
    .onConflictDoUpdate({
      target: [reports.targetId, reports.targetType, reports.reporterId],
      set: { reason, note },
    });
  logger.warn({ targetType: target.targetType, reason }, 'content reported');
}

/** Lists the open reports, oldest first. */
export async function listReports({ db, config }: Dependencies): Promise<OpenReport[]> {
  const rows = await db
    .select({ report: reports, visitTreeId: visits.treeId })
    .from(reports)
    .leftJoin(visits, eq(visits.id, reports.targetId))
    .orderBy(reports.createdAt);

  return rows.map(({ report: { targetType, targetId, reason, note, createdAt }, visitTreeId }) => {
    const urls = {
      story: formatStoryUrl(config.PUBLIC_URL, targetId),
      visit: visitTreeId && formatStoryUrl(config.PUBLIC_URL, visitTreeId),
      person: `${config.PUBLIC_URL}/people/${targetId}`,
    };
    return { createdAt, targetType, targetId, reason, note, url: urls[targetType] };
  });
}

/** Hides `target` from the public and closes its reports. Throws `not_found` for an unknown id. */
export function takeDown({ db, clock }: Dependencies, target: Target): Promise<void> {
  return runTransaction(db, async (tx) => {
    const table = TARGET_TABLES[target.targetType];
    if ((await tx.$count(table, eq(table.id, target.targetId))) === 0) {
      throw new ApiError('not_found', `No ${target.targetType} has the id ${target.targetId}.`);
    }
    await tx
      .insert(takedowns)
      .values({ ...target, createdAt: clock.now() })
      .onConflictDoNothing();
    await tx.delete(reports).where(matchTarget(reports, target));
  });
}

export async function undoTakedown({ db }: Dependencies, target: Target): Promise<void> {
  const { rowCount } = await db.delete(takedowns).where(matchTarget(takedowns, target));
  if (rowCount === 0)
    throw new ApiError('not_found', `That ${target.targetType} is not taken down.`);
}

export async function dismissReports({ db }: Dependencies, target: Target): Promise<void> {
  const { rowCount } = await db.delete(reports).where(matchTarget(reports, target));
  if (rowCount === 0)
    throw new ApiError('not_found', `That ${target.targetType} has no open report.`);
}
