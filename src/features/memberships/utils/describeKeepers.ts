import { membershipStrings } from '@/shared/constants/strings/memberships';

const strings = membershipStrings.members;

/** `otherNames` are the members apart from the user. Returns `null` if there are none. */
export function describeKeepers(otherNames: string[]): string | null {
  const [first, second] = otherNames;
  if (first === undefined) {
    return null;
  }
  if (second === undefined) {
    return strings.keptWithOne(first);
  }
  return otherNames.length === 2
    ? strings.keptWithTwo(first, second)
    : strings.keptWithMany(first, otherNames.length - 1);
}
