import { expect } from '@playwright/test';

import type { SampleTree } from '../../dev/samples/sampleTree';
import { SAMPLE_LIBRARY_TREES, SAMPLE_TREES } from '../../dev/samples/sampleTrees';
import type { Phone } from './Phone';
import { selectWholeLibrary } from './selectWholeLibrary';

const [OAK, ...OTHER_TREES] = SAMPLE_TREES;

/** The diary that `visitMainScreens` expects. */
export const MAIN_SCREEN_TREES: SampleTree[] = [
  { ...OAK, visits: [OAK.visits[0], ...OAK.visits.slice(-2)] },
  ...OTHER_TREES.slice(7, 9),
];

/** Opens each main screen of a guest's diary in turn, and calls `inspectScreen` once it has loaded. */
export async function visitMainScreens(
  phone: Phone,
  inspectScreen: (name: string) => Promise<void>,
): Promise<void> {
  const { page } = phone;
  const treePath = `/tree/${await phone.getTreeId(OAK.name)}`;
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).first().click();

  async function inspectAtText(name: string, text: string | RegExp): Promise<void> {
    const element = page.getByText(text).filter({ visible: true }).last();
    await expect(element).toBeVisible();
    await element.scrollIntoViewIfNeeded();
    await inspectScreen(name);
  }

  async function inspectRoute(name: string, path: string, text: string | RegExp): Promise<void> {
    await phone.navigate(path);
    await inspectAtText(name, text);
  }

  await pressButton(OAK.name);
  await inspectAtText('map', '3 visits');
  await inspectRoute('tree-list', '/trees', 'Bur oak');
  await inspectRoute('year-review', '/review', 'trees met');
  await inspectAtText('year-review-end', 'Every tree you met');
  await phone.navigate('/search');
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('oak');
  await inspectAtText('search', /^Trees · /);
  await inspectRoute('tree-page', treePath, 'Private');
  await inspectAtText('tree-page-actions', 'Timelapse');
  await inspectAtText('tree-page-rings', /One ring a year/);
  await inspectAtText('tree-page-timeline', 'Came the long way round.');
  await inspectRoute('edit-tree', `${treePath}/edit`, 'Remembrance day');
  await inspectRoute('compare', `${treePath}/compare`, /apart$/);
  await inspectRoute('then-and-now', `${treePath}/then-and-now`, 'Share image');
  await inspectRoute('timelapse', `${treePath}/timelapse`, 'Each photo');
  await inspectRoute('move-pin', `${treePath}/move-pin`, 'Save pin');
  await inspectRoute('settings', '/settings', 'Default reminder');
  await inspectRoute('export', '/export', 'The day of the visit');
  await inspectRoute('add-tree', '/add', 'Take a photo');

  await phone.addLibraryTrees(SAMPLE_LIBRARY_TREES.slice(1));
  await inspectRoute('import-library', '/import', 'November 2026');
  await selectWholeLibrary(page, 4);
  await inspectAtText('import-review', /^We found/);
  await pressButton(/Name this tree/);
  await inspectAtText('import-rename', 'Done');
  await page.getByRole('textbox', { name: 'Name' }).fill('Library ginkgo');
  await pressButton('Done');
  await pressButton('Add 4 photos');
  await inspectAtText('import-result', 'Added 4 photos');

  await inspectRoute('revisit', `${treePath}/revisit`, 'Last photo');
  await pressButton('Take photo');
  await inspectAtText('revisit-note', 'What did you notice?');
}
