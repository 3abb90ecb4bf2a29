import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Move from 'lucide-react-native/icons/move';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCropLayout, getPlacement } from '@/features/alignment';
import type { VisitCover } from '@/features/visits';
import type { Tree } from '@/lib/db';
import { Banner, Button, Screen, Text } from '@/shared/components';
import { timelapseStrings as strings } from '@/shared/constants/strings/timelapse';
import { spacing } from '@/shared/constants/theme';
import { getErrorMessage } from '@/shared/utils/errors';

import { useTimelapseJob } from '../hooks/useTimelapseJob';
import { findOptionsProblem, MIN_TIMELAPSE_VISITS } from '../schema';
import { SequencePreview } from './SequencePreview';
import { TimelapseProgressView } from './TimelapseProgressView';
import { TimelapseResultView } from './TimelapseResultView';
import { TimelapseSettings, type TimelapseStyle } from './TimelapseSettings';
import { VisitSelector } from './VisitSelector';

const DEFAULT_STYLE: TimelapseStyle = { photoSeconds: 0.5, hasCrossfade: true, hasDates: true };

export interface TimelapseEditorProps {
  header: ReactElement;
  tree: Tree;
  covers: VisitCover[];
  /** How many covers still wait for automatic alignment. */
  pendingCount: number;
}

export function TimelapseEditor({
  header,
  tree,
  covers,
  pendingCount,
}: TimelapseEditorProps): ReactElement {
  const [style, setStyle] = useState(DEFAULT_STYLE);
  const [excludedVisitIds, setExcludedVisitIds] = useState<ReadonlySet<string>>(new Set());
  const job = useTimelapseJob(tree.id);

  const chosen = covers.filter(({ visit }) => !excludedVisitIds.has(visit.id));
  const options = { ...style, visitIds: chosen.map(({ visit }) => visit.id) };
  // With nothing chosen, the empty preview keeps its size.
  const layout = getCropLayout((chosen.length > 0 ? chosen : covers).map(({ cover }) => cover));
  const canFlagVisits = chosen.length > 1 && pendingCount === 0;
  const flaggedVisitIds = chosen
    .filter(({ cover }) => canFlagVisits && !getPlacement(layout, cover.id).isLinedUp)
    .map(({ visit }) => visit.id);
  const problem = findOptionsProblem(options);

  function excludeVisits(visitIds: string[]): void {
    setExcludedVisitIds(new Set(visitIds));
    job.reset();
  }

  function toggleVisit(visitId: string): void {
    const otherIds = [...excludedVisitIds].filter((id) => id !== visitId);
    excludeVisits(excludedVisitIds.has(visitId) ? otherIds : [...otherIds, visitId]);
  }

  if (job.video !== null) {
    return (
      <TimelapseResultView
        header={header}
        video={job.video}
        treeName={tree.name}
        onEdit={job.reset}
      />
    );
  }
  if (job.progress !== null) {
    const { stage, doneCount } = job.progress;
    return (
      <TimelapseProgressView
        header={header}
        cover={chosen[stage === 'encoding' ? Math.min(doneCount, chosen.length - 1) : 0]}
        layout={layout}
        progress={job.progress}
        onCancel={job.cancel}
      />
    );
  }

  const isAllChosen = chosen.length === covers.length;
  const leaveOutAction = {
    label: strings.leaveOut,
    onPress: () => excludeVisits([...excludedVisitIds, ...flaggedVisitIds]),
  };
  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      hasFooterError={job.error !== null}
      footer={
        <>
          {problem !== null && <Banner message={problem} />}
          {job.error !== null && <Banner tone="danger" message={getErrorMessage(job.error)} />}
          <Button
            label={strings.make}
            icon={Clapperboard}
            isDisabled={problem !== null}
            onPress={() => job.start(options)}
          />
        </>
      }
    >
      <SequencePreview covers={chosen} layout={layout} options={options} />
      <View>
        <View style={styles.summary}>
          <Text role="heading" variant="title" style={styles.summaryText}>
            {strings.summary(chosen.length, chosen.length * style.photoSeconds)}
          </Text>
          <Button
            label={isAllChosen ? strings.selectNone : strings.selectAll}
            variant="ghost"
            isCompact
            onPress={() => excludeVisits(isAllChosen ? options.visitIds : [])}
            style={styles.selectButton}
          />
        </View>
        <VisitSelector
          covers={covers}
          excludedVisitIds={excludedVisitIds}
          flaggedVisitIds={new Set(flaggedVisitIds)}
          onToggle={toggleVisit}
        />
      </View>
      {pendingCount > 0 && <Banner icon={Move} message={strings.liningUp(pendingCount)} />}
      {flaggedVisitIds.length > 0 && (
        <Banner
          tone="accent"
          icon={TriangleAlert}
          message={strings.notLinedUp(flaggedVisitIds.length)}
          action={
            chosen.length - flaggedVisitIds.length >= MIN_TIMELAPSE_VISITS
              ? leaveOutAction
              : undefined
          }
        />
      )}
      <TimelapseSettings value={style} onChange={setStyle} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  summaryText: { flexGrow: 1, flexShrink: 1 },
  selectButton: { marginHorizontal: -spacing.lg },
});
