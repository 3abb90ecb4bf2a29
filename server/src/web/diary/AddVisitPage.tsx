import type { JSX } from 'hono/jsx/jsx-runtime';

import type { TreeRow } from '../../db/schema/trees.ts';
import { MAX_PHOTO_BYTES } from '../../modules/photos/images.ts';
import { Field } from '../components/Field.tsx';
import { Panel } from '../components/Panel.tsx';
import type { FieldState } from '../forms.ts';

export const PHOTO_TOO_LARGE_MESSAGE = 'This photo is larger than 50 MB. Choose a smaller copy.';

export type VisitFormState = Partial<Record<'photo' | 'date' | 'note', FieldState>>;

export function AddVisitPage({ tree, form }: { tree: TreeRow; form: VisitFormState }): JSX.Element {
  const isResubmission = form.note !== undefined;
  return (
    <Panel
      title="Add a visit"
      lead={
        tree.privacy === 'public'
          ? 'This tree is public, so your visit shows in its story unless you have opted out.'
          : 'Only the people who keep this tree see your visit.'
      }
      back={{ url: `/diary/trees/${tree.id}`, label: tree.name }}
    >
      <form class="stack" method="post" enctype="multipart/form-data" data-upload>
        <input type="hidden" name="utcOffsetMinutes" />
        <Field
          name="photo"
          label="Photo"
          hint={
            isResubmission ? 'Please choose the photo again.' : 'JPEG, PNG or WebP, up to 50 MB.'
          }
          // Given these types, an iPhone converts a HEIC photo to JPEG as it is chosen.
          control={{
            type: 'file',
            accept: 'image/jpeg,image/png,image/webp',
            required: true,
            'data-max-bytes': MAX_PHOTO_BYTES,
            'data-max-bytes-message': PHOTO_TOO_LARGE_MESSAGE,
          }}
          {...form.photo}
        >
          <div class="upload-preview" />
        </Field>
        <Field
          name="date"
          label="Date (optional)"
          hint="Leave it empty for the day the photo was taken, or today if the photo does not say."
          control={{ type: 'date' }}
          {...form.date}
        />
        <Field name="note" label="Note (optional)" isMultiline {...form.note} />
        <button class="button button-primary" data-busy-label="Saving…">
          Save visit
        </button>
      </form>
    </Panel>
  );
}
