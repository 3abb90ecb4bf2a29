import { Hono } from 'hono';
import { z } from 'zod';

import { createReport } from '../../modules/moderation/reports.ts';
import { reportSchema, type ReportReason } from '../../modules/moderation/schemas.ts';
import { getVisibleTree } from '../../modules/stories/service.ts';
import { Field } from '../components/Field.tsx';
import { Panel } from '../components/Panel.tsx';
import { StateView } from '../components/StateView.tsx';
import type { PageContext, PageEnv } from '../context.ts';
import { readForm, type FieldState } from '../forms.ts';
import { getIdParam } from '../params.ts';
import { renderPage } from '../renderPage.tsx';
import { requireViewer } from '../session.ts';

const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or advertising',
  harassment: 'Harassment or hate',
  inappropriate: 'Inappropriate photos or words',
  privacy: 'It shows something private',
  other: 'Something else',
};

async function renderReportForm(
  c: PageContext,
  userId: string,
  { reason, note }: { reason: FieldState; note: FieldState },
): Promise<Response> {
  const tree = await getVisibleTree(c.var.dependencies.db, userId, getIdParam(c, 'treeId'));
  return renderPage(
    c,
    { title: 'Report this story', status: (reason.error ?? note.error) ? 400 : 200 },
    <Panel
      title="Report this story"
      lead="The people who keep the tree are not told who reported it."
      back={{ url: `/s/${tree.id}`, label: tree.name }}
    >
      <form class="stack" method="post">
        <fieldset class="field">
          <legend>What is wrong?</legend>
          <div class="card rows">
            {Object.entries(REASON_LABELS).map(([value, label]) => (
              <label class="choice">
                <input
                  type="radio"
                  name="reason"
                  value={value}
                  checked={value === reason.value}
                  required
                />
                {label}
              </label>
            ))}
          </div>
          {reason.error && <p class="field-error">{reason.error}</p>}
        </fieldset>
        <Field name="note" label="Details (optional)" isMultiline {...note} />
        <button class="button button-primary">Send report</button>
      </form>
    </Panel>,
  );
}

export const reportRoutes = new Hono<PageEnv>();

reportRoutes.get('/report/:treeId', async (c) =>
  renderReportForm(c, (await requireViewer(c)).id, { reason: {}, note: {} }),
);

reportRoutes.post('/report/:treeId', async (c) => {
  const user = await requireViewer(c);
  const treeId = getIdParam(c, 'treeId');
  const form = await readForm(c);
  const values = { reason: form.getText('reason'), note: form.getText('note') };
  const report = reportSchema.safeParse({ targetType: 'story', targetId: treeId, ...values });
  if (!report.success) {
    const { fieldErrors } = z.flattenError(report.error);
    return renderReportForm(c, user.id, {
      reason: { value: values.reason, error: fieldErrors.reason && 'Choose a reason.' },
      note: { value: values.note, error: fieldErrors.note && 'Use at most 500 characters.' },
    });
  }

  await createReport(c.var.dependencies, user.id, report.data);
  return renderPage(
    c,
    { title: 'Report sent' },
    <StateView
      icon="check"
      title="Report sent"
      text="Thank you. We will look at this story."
      isPage
    >
      <a class="button" href={`/s/${treeId}`}>
        Back to the story
      </a>
    </StateView>,
  );
});
