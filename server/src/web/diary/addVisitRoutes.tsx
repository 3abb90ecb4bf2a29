import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { z } from 'zod';

import type { TreeRow } from '../../db/schema/trees.ts';
import { addVisit, DuplicatePhotoError } from '../../modules/diary/addVisit.ts';
import { MIN_CAPTURE_YEAR } from '../../modules/diary/readCaptureTags.ts';
import { MAX_PHOTO_BYTES } from '../../modules/photos/images.ts';
import { visitGroupsSchema } from '../../modules/sync/groupSchemas.ts';
import { addMilliseconds, MINUTE_MS } from '../../time.ts';
import type { PageContext, PageEnv } from '../context.ts';
import { describeFormError, readForm } from '../forms.ts';
import { renderPage } from '../renderPage.tsx';
import { AddVisitPage, PHOTO_TOO_LARGE_MESSAGE, type VisitFormState } from './AddVisitPage.tsx';
import { requireMember } from './requireMember.ts';

export const ADD_VISIT_PATH = '/diary/trees/:treeId/add-visit';

const MAX_FORM_BYTES = MAX_PHOTO_BYTES + 1024 * 1024;
const MAX_OFFSET_MINUTES = 14 * 60;

const PHOTO_ERRORS = {
  unsupported_media_type:
    'This is a HEIC photo, which we cannot read here. Export it as a JPEG (in Photos on a Mac: File, Export), or add it from an iPhone’s browser or in the app.',
  invalid_image:
    'We could not read this file. Choose a JPEG, PNG or WebP photo that opens on your device.',
  image_too_large: 'This photo has too many pixels. Choose a smaller copy.',
  payload_too_large: PHOTO_TOO_LARGE_MESSAGE,
  storage_unavailable: 'We could not store the photo just now. Choose it again in a few minutes.',
};

/** Without the page's script the field is empty, which means UTC. */
const offsetSchema = z.coerce
  .number()
  .int()
  .min(-MAX_OFFSET_MINUTES)
  .max(MAX_OFFSET_MINUTES)
  .catch(0);

function findDateError(date: string, now: Date): string | undefined {
  if (date === '') return undefined;
  if (!z.iso.date().safeParse(date).success || date < MIN_CAPTURE_YEAR) {
    return 'Enter a real date, with all four digits of the year.';
  }
  const latestToday = addMilliseconds(now, MAX_OFFSET_MINUTES * MINUTE_MS).toISOString();
  return date > latestToday ? 'Choose today or an earlier day.' : undefined;
}

function findNoteError(note: string): string | undefined {
  const { success } = visitGroupsSchema.shape.note.shape.note.safeParse(note);
  return success ? undefined : 'Use at most 2,000 characters.';
}

function renderForm(
  c: PageContext,
  tree: TreeRow,
  form: VisitFormState,
  status: ContentfulStatusCode,
): Response | Promise<Response> {
  return renderPage(c, { title: 'Add a visit', status }, <AddVisitPage tree={tree} form={form} />);
}

async function submitVisit(c: PageContext, userId: string, tree: TreeRow): Promise<Response> {
  const { dependencies } = c.var;
  const form = await readForm(c);
  const file = form.getFile('photo');
  const [date, note] = [form.getText('date'), form.getText('note')];
  const state = {
    photo: { error: file ? undefined : 'Choose a photo.' },
    date: { value: date, error: findDateError(date, dependencies.clock.now()) },
    note: { value: note, error: findNoteError(note) },
  };
  if (!file || state.date.error || state.note.error) return renderForm(c, tree, state, 400);

  try {
    await addVisit(dependencies, userId, {
      treeId: tree.id,
      file: Buffer.from(await file.arrayBuffer()),
      note,
      chosenDay: date || null,
      browserOffsetMinutes: offsetSchema.parse(form.getText('utcOffsetMinutes')),
    });
  } catch (error) {
    const { message, status } =
      error instanceof DuplicatePhotoError
        ? ({ message: 'You have already added this photo to the tree.', status: 409 } as const)
        : describeFormError(c, error, PHOTO_ERRORS);
    return renderForm(c, tree, { ...state, photo: { error: message } }, status);
  }
  return c.redirect(`/diary/trees/${tree.id}?added`, 303);
}

export const addVisitRoutes = new Hono<PageEnv>();

addVisitRoutes.get(ADD_VISIT_PATH, async (c) =>
  renderForm(c, (await requireMember(c)).tree, {}, 200),
);

// Membership is checked before the large body is read.
addVisitRoutes.post(ADD_VISIT_PATH, async (c) => {
  const { userId, tree } = await requireMember(c);
  const limitForm = bodyLimit({
    maxSize: MAX_FORM_BYTES,
    onError: () => renderForm(c, tree, { photo: { error: PHOTO_TOO_LARGE_MESSAGE } }, 413),
  });
  const refusal = await limitForm(c, () => Promise.resolve());
  return refusal ?? submitVisit(c, userId, tree);
});
