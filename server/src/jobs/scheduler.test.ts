import { expect, it, onTestFinished } from 'vitest';

import { buildDeletion } from '../../test/changes.ts';
import { createTree } from '../../test/scenarios.ts';
import { pullRecord, pushAccepted } from '../../test/syncClient.ts';
import { createTestServer } from '../../test/testServer.ts';
import { DAY_MS } from '../time.ts';
import { startScheduler } from './scheduler.ts';

const server = await createTestServer();

async function startTestScheduler() {
  const scheduler = await startScheduler(server.dependencies);
  onTestFinished(() => scheduler.stop());
  return scheduler;
}

it('has one daily purge when two replicas start at once', async () => {
  const [scheduler] = await Promise.all([startTestScheduler(), startTestScheduler()]);

  const schedules = await scheduler.getSchedules();

  expect(schedules.filter(({ name }) => name === 'purge')).toMatchObject([{ cron: '17 3 * * *' }]);
});

it('runs a purge that is queued', async () => {
  const user = await server.createUser();
  const tree = await createTree(user);
  await pushAccepted(user, buildDeletion(tree));
  server.clock.advance(30 * DAY_MS);
  const previousScheduler = await startTestScheduler();
  await previousScheduler.send('purge', {});
  await previousScheduler.stop();

  await startTestScheduler();

  await expect.poll(() => pullRecord(user, tree.id), { timeout: 30_000 }).toBe('purged');
});
