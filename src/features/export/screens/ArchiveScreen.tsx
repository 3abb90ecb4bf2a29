import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';

import {
  Button,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SettingsGroup,
  SettingsRow,
} from '@/shared/components';
import { exportStrings } from '@/shared/constants/strings/export';

import { RestoredArchiveResult, SavedArchiveResult } from '../components/ArchiveResults';
import { ExportHero } from '../components/ExportHero';
import { TaskErrorBanner } from '../components/TaskErrorBanner';
import { TaskProgressScreen } from '../components/TaskProgressScreen';
import { useArchiveTask } from '../hooks/useArchiveTask';
import { useExportSummary } from '../hooks/useExportSummary';

const strings = exportStrings.archive;

export function ArchiveScreen(): ReactElement {
  const summaryQuery = useExportSummary();
  const task = useArchiveTask();
  const isDiaryEmpty = summaryQuery.data?.treeCount === 0;

  if (task.isRunning) {
    return (
      <TaskProgressScreen
        photos={summaryQuery.data?.latestPhotos}
        progress={task.progress}
        onCancel={task.cancel}
      />
    );
  }
  if (task.result?.action === 'save') {
    return <SavedArchiveResult {...task.result} />;
  }
  if (task.result?.action === 'restore') {
    return <RestoredArchiveResult {...task.result} />;
  }

  return (
    <Screen
      header={<ScreenHeader title={strings.title} />}
      hasFooterError={Boolean(task.error)}
      footer={
        <>
          {task.error && (
            <TaskErrorBanner
              error={task.error}
              onSkipMissing={() => task.start({ action: 'save', canSkipMissing: true })}
            />
          )}
          {!isDiaryEmpty && (
            <Button
              icon={Download}
              label={strings.save}
              onPress={() => task.start({ action: 'save' })}
            />
          )}
          <Button
            variant={isDiaryEmpty ? 'primary' : 'secondary'}
            label={strings.restore}
            onPress={() => task.start({ action: 'restore' })}
          />
        </>
      }
    >
      <QueryBoundary query={summaryQuery}>
        {(summary) => (
          <>
            <ExportHero
              photos={summary.latestPhotos}
              title={strings.heading}
              subtitle={isDiaryEmpty ? strings.emptyDiary : exportStrings.describeContents(summary)}
            />
            <SettingsGroup>
              <SettingsRow
                icon={BookOpen}
                label={strings.contents}
                description={strings.contentsDescription}
              />
              <SettingsRow
                icon={FolderOpen}
                label={strings.format}
                description={strings.formatDescription}
              />
              <SettingsRow
                icon={ArchiveRestore}
                label={strings.restoring}
                description={strings.restoringDescription}
              />
            </SettingsGroup>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
