import { normalizeSearchText } from '@/shared/utils/normalizeSearchText';

function normalizeName(name: string): string {
  return normalizeSearchText(name).trim().replace(/\s+/g, ' ');
}

/** Ignores what a keyboard makes hard to reproduce: case, accents, quote style and spacing. */
export function isSameTreeName(typedName: string, name: string): boolean {
  return normalizeName(typedName) === normalizeName(name);
}
