import PgBoss from 'pg-boss';

import type { Dependencies } from '../dependencies.ts';
import { runPurge } from '../modules/purge/service.ts';
import { deleteQueuedObjects } from '../storage/deletionQueue.ts';

const POLLING_INTERVAL_SECONDS = 10;
const JOB_OPTIONS = { retryLimit: 3, retryDelay: 60, retryBackoff: true, expireInHours: 6 };

/** Schedules are in UTC. Each job is idempotent, so one that is interrupted simply runs again. */
const JOBS = [
  { name: 'purge', cron: '17 3 * * *', run: runPurge },
  { name: 'delete-queued-objects', cron: '*/5 * * * *', run: deleteQueuedObjects },
];

/** Every replica calls this; pg-boss gives each scheduled run to one of them. */
export async function startScheduler(dependencies: Dependencies): Promise<PgBoss> {
  const { config, logger } = dependencies;
  const boss = new PgBoss({ connectionString: config.DATABASE_URL, max: 2 });
  boss.on('error', (error) => logger.error({ error }, 'scheduler failed'));
  await boss.start();

  for (const { name, cron, run } of JOBS) {
    await boss.schedule(name, cron, {}, JOB_OPTIONS);
    await boss.work(name, { pollingIntervalSeconds: POLLING_INTERVAL_SECONDS }, async () => {
      try {
        await run(dependencies);
      } catch (error) {
        logger.error({ error, job: name }, 'job failed');
        // pg-boss stores the error that it is given, and the original can quote row values.
        throw new Error(`Job ${name} failed. The server log has the cause.`);
      }
    });
  }
  return boss;
}

/** Creates pg-boss's schema and queues. Replicas that create a queue at once can deadlock. */
export async function installScheduler(databaseUrl: string): Promise<void> {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: 1,
    supervise: false,
    schedule: false,
  });
  await boss.start();
  try {
    for (const { name } of JOBS) await boss.createQueue(name);
  } finally {
    await boss.stop({ graceful: false });
  }
}
