import type { Tree } from '@/lib/db';
import { searchStrings } from '@/shared/constants/strings/search';
import { normalizeSearchText } from '@/shared/utils/normalizeSearchText';

/** Returns the line under a tree's name: the field that matches the most `terms` that the name lacks. */
export function describeTreeMatch(
  {
    name,
    species,
    placeName,
    storyNote,
    memorial,
  }: Pick<Tree, 'name' | 'species' | 'placeName' | 'storyNote' | 'memorial'>,
  terms: string[],
): string {
  const otherTerms = terms.filter((term) => !normalizeSearchText(name).includes(term));
  const summary = [species, placeName].filter(Boolean).join(' · ');
  const memorialLines =
    memorial === null ? [] : [searchStrings.inMemoryOf(memorial.personName), memorial.dedication];

  function countMatches(line: string): number {
    const normalizedLine = normalizeSearchText(line);
    return otherTerms.filter((term) => normalizedLine.includes(term)).length;
  }

  return [...memorialLines, storyNote].reduce(
    (best, line) => (countMatches(line) > countMatches(best) ? line : best),
    summary,
  );
}
