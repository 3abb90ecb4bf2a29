import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import ImageDown from 'lucide-react-native/icons/image-down';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import {
  Button,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SettingsGroup,
  SettingsRow,
  StateView,
} from '@/shared/components';
import { exportStrings } from '@/shared/constants/strings/export';

import { ExportHero } from '../components/ExportHero';
import { TaskErrorBanner } from '../components/TaskErrorBanner';
import { TaskProgressScreen } from '../components/TaskProgressScreen';
import { TaskResultScreen } from '../components/TaskResultScreen';
import { useCancellableTask } from '../hooks/useCancellableTask';
import { useExportSummary } from '../hooks/useExportSummary';
import { exportToGallery } from '../services/exportToGallery';

const strings = exportStrings.gallery;

export function GalleryExportScreen(): ReactElement {
  const { treeId } = useLocalSearchParams<{ treeId?: string }>();
  const summaryQuery = useExportSummary(treeId);
  const summary = summaryQuery.data;
  const task = useCancellableTask((diary, input: { canSkipMissing?: boolean }, options) =>
    exportToGallery(diary, { ...options, ...input, treeId }),
  );
  const header = <ScreenHeader title={strings.title} />;

  if (task.isRunning) {
    return (
      <TaskProgressScreen
        photos={summary?.latestPhotos}
        progress={task.progress}
        onCancel={task.cancel}
      />
    );
  }

  if (task.result !== undefined) {
    const { savedCount, skippedCount, isCancelled } = task.result;
    return (
      <TaskResultScreen
        icon={isCancelled ? Images : Check}
        title={isCancelled ? strings.cancelledTitle : strings.doneTitle(savedCount)}
        message={isCancelled ? strings.savedSoFar(savedCount) : strings.doneMessage}
        skippedCount={skippedCount}
      />
    );
  }

  if (summary === undefined || summary.photoCount === 0) {
    return (
      <Screen layout="fixed" header={header}>
        <QueryBoundary query={summaryQuery}>
          {() => (
            <StateView
              icon={Images}
              title={strings.emptyTitle}
              message={strings.emptyMessage}
              action={
                treeId === undefined
                  ? { label: strings.addTree, onPress: () => router.push('/add') }
                  : undefined
              }
            />
          )}
        </QueryBoundary>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      hasFooterError={Boolean(task.error)}
      footer={
        <>
          {task.error && (
            <TaskErrorBanner
              error={task.error}
              onSkipMissing={() => task.start({ canSkipMissing: true })}
            />
          )}
          <Button icon={ImageDown} label={strings.start} onPress={() => task.start({})} />
        </>
      }
    >
      <ExportHero
        photos={summary.latestPhotos}
        title={strings.heading(summary.photoCount)}
        subtitle={
          summary.treeName === null
            ? strings.fromTrees(summary.treeCount)
            : strings.fromTree(summary.treeName)
        }
      />
      <SettingsGroup>
        <SettingsRow
          icon={CalendarDays}
          label={strings.date}
          description={strings.dateDescription}
        />
        <SettingsRow icon={MapPin} label={strings.place} description={strings.placeDescription} />
        <SettingsRow
          icon={Images}
          label={strings.quality}
          description={strings.qualityDescription}
        />
      </SettingsGroup>
    </Screen>
  );
}
