import type { License } from '../types';

export interface PackageLicense {
  name: string;
  text: string;
}

/** Lists each package once, by name. Versions with different texts show them all. */
export function listPackageLicenses(): PackageLicense[] {
  // A require call, unlike an import, keeps the file out of the app's startup.
  const licenses = require('@assets/licenses.json') as License[];
  const textsByName = new Map<string, string[]>();
  for (const { names, text } of licenses) {
    for (const name of names) {
      textsByName.set(name, [...(textsByName.get(name) ?? []), text]);
    }
  }
  return [...textsByName]
    .map(([name, texts]) => ({ name, text: texts.join('\n\n') }))
    .sort((first, second) => (first.name < second.name ? -1 : 1));
}
