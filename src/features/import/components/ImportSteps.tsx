import { type ReactElement, useState } from 'react';

import { useImportFlow } from '../hooks/useImportFlow';
import type { ExistingTree } from '../types';
import type { Selection } from '../utils/togglePhotos';
import { LibraryStep } from './LibraryStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';

export function ImportSteps({ targetTree }: { targetTree: ExistingTree | null }): ReactElement {
  const { step, start, save, stop, showLibrary } = useImportFlow(targetTree);
  const [selection, setSelection] = useState<Selection>(new Map());

  switch (step.name) {
    case 'library':
      return (
        <LibraryStep
          targetTree={targetTree}
          selection={selection}
          onSelectionChange={setSelection}
          onContinue={start}
        />
      );
    case 'progress':
      return <ProgressStep progress={step.progress} onStop={stop} />;
    case 'review':
      return (
        <ReviewStep
          proposedGroups={step.groups}
          skipped={step.skipped}
          onSave={(groups) => save(groups, step.skipped)}
          onCancel={showLibrary}
        />
      );
    case 'result':
      return (
        <ResultStep
          outcome={step.outcome}
          targetTreeId={targetTree?.id}
          onChooseMore={() => {
            // An unfinished import keeps its selection, so that one tap resumes it.
            if (step.outcome.remainingCount === 0) {
              setSelection(new Map());
            }
            showLibrary();
          }}
        />
      );
  }
}
