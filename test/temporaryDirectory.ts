import { mkdirSync, mkdtempSync } from 'node:fs';
import path from 'node:path';

const TEMPORARY_ROOT = path.resolve('.cache/test-files');

/** The directory stays until the next Jest run, so that a failure can be inspected. */
export function createTemporaryDirectory(): string {
  mkdirSync(TEMPORARY_ROOT, { recursive: true });
  return mkdtempSync(path.join(TEMPORARY_ROOT, 'phone-'));
}
