import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { changeDraftDay, discardDraft } from '@/features/visits';
import type { Draft } from '@/lib/db';
import { useDiary, useDiaryMutation } from '@/lib/diary/hooks';
import { usePreference } from '@/lib/preferences/hooks';
import { ActionSheet, ScreenHeader, showErrorToast } from '@/shared/components';
import { treeFormStrings } from '@/shared/constants/strings/treeForm';

import { useDraftAutosave } from '../hooks/useDraftAutosave';
import { useTreeForm } from '../hooks/useTreeForm';
import { closeToTabs, openAboveTabs } from '../navigation';
import { createTreeFromDraft } from '../services/treeMutations';
import { getDraftFormValues } from '../utils/treeFormValues';
import { DraftVisits } from './DraftVisits';
import { TreeForm } from './TreeForm';

const strings = treeFormStrings.add;

export interface NewTreeFormProps {
  draft: Draft;
  onPhotosChanged: () => void;
}

export function NewTreeForm({ draft, onPhotosChanged }: NewTreeFormProps): ReactElement {
  const draftId = draft.id;
  const diary = useDiary();
  const form = useTreeForm(getDraftFormValues(draft, usePreference('defaultReminderDays')));
  const save = useDiaryMutation(createTreeFromDraft);
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  useDraftAutosave(draftId, form);

  const leaveActions = [
    {
      label: strings.keepDraft,
      description: strings.keepDraftHint,
      icon: Clock,
      onPress: closeToTabs,
    },
    {
      label: strings.discardDraft,
      description: strings.discardDraftHint,
      icon: Trash,
      isDestructive: true,
      onPress: () => discardDraft(diary, draftId).then(closeToTabs, showErrorToast),
    },
  ];

  return (
    <TreeForm
      form={form}
      header={
        <ScreenHeader
          title={strings.title}
          leading="close"
          onLeadingPress={() => setIsLeaveSheetOpen(true)}
        />
      }
      saveLabel={strings.save}
      isSaving={save.isPending || save.isSuccess}
      saveError={save.error}
      onSave={(values) =>
        save.mutate({ draftId, values }, { onSuccess: (id) => openAboveTabs(`/tree/${id}`) })
      }
    >
      <DraftVisits
        photos={draft.photos}
        onChangeDay={(change) =>
          changeDraftDay(diary, { draftId, ...change }).then(onPhotosChanged, showErrorToast)
        }
      />
      <ActionSheet
        title={strings.leaveTitle}
        actions={leaveActions}
        isOpen={isLeaveSheetOpen}
        onClose={() => setIsLeaveSheetOpen(false)}
      />
    </TreeForm>
  );
}
