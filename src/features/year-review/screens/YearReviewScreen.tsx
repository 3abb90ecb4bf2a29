import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDiaryQuery } from '@/lib/diary/hooks';
import { useNow } from '@/lib/platform/useNow';
import {
  Chip,
  IconButton,
  LargeTitle,
  OptionSheet,
  QueryBoundary,
  Screen,
  StateView,
} from '@/shared/components';
import { yearReviewStrings as strings } from '@/shared/constants/strings/yearReview';
import { spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';

import { ShareYearSheet } from '../components/ShareYearSheet';
import { YearReviewList, YearReviewSkeleton } from '../components/YearReviewList';
import { useVisitYears } from '../hooks/useVisitYears';
import { getYearReview } from '../services/yearReview';
import { listYearChoices } from '../utils/listYearChoices';

export function YearReviewScreen(): ReactElement {
  const currentYear = useNow().getFullYear();
  const { data: visitYears = [], isPending: areYearsPending } = useVisitYears();
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  const [openSheet, setOpenSheet] = useState<'year' | 'share' | null>(null);
  const [latestVisitYear] = visitYears;
  const year = chosenYear ?? latestVisitYear ?? currentYear;
  const reviewQuery = useDiaryQuery(['yearReview', year], (diary) => getYearReview(diary, year), {
    enabled: !areYearsPending,
  });
  const hasLargeText = useHasLargeText();
  const isHeaderInList = hasLargeText && Boolean(reviewQuery.data);
  const closeSheet = (): void => setOpenSheet(null);

  const controls = (
    <>
      <Chip
        label={`${year}`}
        accessibilityLabel={strings.yearButton(year)}
        trailingIcon={ChevronDown}
        onPress={() => setOpenSheet('year')}
      />
      {reviewQuery.data !== null && (
        <IconButton
          icon={Share}
          label={strings.share}
          variant="paper"
          onPress={() => setOpenSheet('share')}
        />
      )}
    </>
  );
  // Until the years have loaded, the title would name the wrong year.
  const header = (
    <LargeTitle
      title={areYearsPending ? '' : strings.title(year)}
      trailing={!areYearsPending && controls}
      style={!isHeaderInList && styles.header}
    />
  );

  const emptyState = (
    <StateView
      icon={CalendarRange}
      title={strings.emptyTitle}
      message={strings.emptyMessage}
      action={{ label: strings.import, onPress: () => router.push('/import') }}
      secondaryAction={
        latestVisitYear === undefined
          ? undefined
          : { label: strings.showYear(latestVisitYear), onPress: () => setChosenYear(null) }
      }
    />
  );

  return (
    <Screen isTab layout="fixed" header={!isHeaderInList && header}>
      <QueryBoundary query={reviewQuery} skeleton={<YearReviewSkeleton />}>
        {(review) =>
          review === null ? (
            emptyState
          ) : (
            <YearReviewList key={year} review={review} header={isHeaderInList && header} />
          )
        }
      </QueryBoundary>
      <OptionSheet
        isOpen={openSheet === 'year'}
        onClose={closeSheet}
        title={strings.chooseYear}
        options={listYearChoices(visitYears, currentYear).map((value) => ({
          value,
          label: `${value}`,
        }))}
        value={year}
        onChange={setChosenYear}
      />
      {reviewQuery.data && (
        <ShareYearSheet
          review={reviewQuery.data}
          isOpen={openSheet === 'share'}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
