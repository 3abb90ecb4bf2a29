import { PhotoError, type PhotoSource } from '@/features/photos/core';
import type { Platform } from '@/lib/platform';
import { getErrorMessage } from '@/shared/utils/errors';

import type { ImportFailure, ImportSource } from '../types';

async function resolveSource(platform: Platform, source: ImportSource): Promise<PhotoSource> {
  const { id, origin, fileTimeMs } = source;
  try {
    const uri = origin === 'library' ? await platform.photoLibrary.getOriginalUri(id) : id;
    return { uri, fileTimeMs };
  } catch (cause) {
    throw new PhotoError('unavailable', { cause });
  }
}

type Outcome<Result> = { result: Result } | { source: ImportSource; error: unknown };

export interface ProcessedSources<Result> {
  /** In the order of the sources. */
  results: Result[];
  failures: ImportFailure[];
  /** Set if the disk is full, so that no later source could succeed either. */
  fatalError: PhotoError | null;
}

/** Runs `processFile` on all of `sources` at once. A bad file becomes a failure, not a rejection. */
export async function processSources<Source extends ImportSource, Result>(
  platform: Platform,
  sources: Source[],
  processFile: (file: PhotoSource, source: Source) => Promise<Result>,
): Promise<ProcessedSources<Result>> {
  const outcomes = await Promise.all(
    sources.map(async (source): Promise<Outcome<Result>> => {
      try {
        return { result: await processFile(await resolveSource(platform, source), source) };
      } catch (error) {
        return { source, error };
      }
    }),
  );

  const processed: ProcessedSources<Result> = { results: [], failures: [], fatalError: null };
  for (const outcome of outcomes) {
    if ('result' in outcome) {
      processed.results.push(outcome.result);
    } else if (outcome.error instanceof PhotoError && outcome.error.problem === 'diskFull') {
      processed.fatalError = outcome.error;
    } else {
      if (!(outcome.error instanceof PhotoError)) {
        platform.crashReporter.reportError(outcome.error);
      }
      processed.failures.push({ source: outcome.source, message: getErrorMessage(outcome.error) });
    }
  }
  return processed;
}
