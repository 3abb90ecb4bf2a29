import SearchIcon from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useVisitYears } from '@/features/year-review';
import { QueryBoundary, Screen, StateView } from '@/shared/components';
import { searchStrings as strings } from '@/shared/constants/strings/search';
import { MONTHS } from '@/shared/constants/units';
import { formatMonth } from '@/shared/utils/formatDate';

import { FilterChipRow } from '../components/FilterChipRow';
import { SearchBar } from '../components/SearchBar';
import { SearchResultList } from '../components/SearchResultList';
import { useSearch } from '../hooks/useSearch';
import type { SearchResults } from '../services/searchDiary';

export function SearchScreen(): ReactElement {
  const { query, updateQuery, resultsQuery, loadMoreTrees, loadMoreVisits } = useSearch();
  const { data: years } = useVisitYears();
  const yearOptions = (years ?? []).map((year) => ({ value: year, label: `${year}` }));
  const monthOptions = MONTHS.map((month) => ({
    value: month,
    label: formatMonth(month, 'monthShort'),
    accessibilityLabel: formatMonth(month),
  }));

  function renderResults(results: SearchResults | null): ReactElement {
    if (results === null) {
      return (
        <StateView icon={SearchIcon} title={strings.startTitle} message={strings.startMessage} />
      );
    }
    if (results.treeCount + results.visitCount > 0) {
      return (
        <SearchResultList
          results={results}
          onShowMoreTrees={loadMoreTrees}
          onEndReached={loadMoreVisits}
        />
      );
    }
    const hasChip = results.query.year !== null || results.query.month !== null;
    const clearChips = {
      label: strings.clearPeriod,
      onPress: () => updateQuery({ year: null, month: null }),
    };
    return (
      <StateView
        icon={SearchX}
        title={strings.noResultsTitle}
        message={hasChip ? strings.noResultsInPeriodMessage : strings.noResultsMessage}
        secondaryAction={hasChip ? clearChips : undefined}
      />
    );
  }

  const header = (
    <>
      <SearchBar text={query.text} onChangeText={(text) => updateQuery({ text })} />
      {years?.length !== 0 && (
        <FilterChipRow
          label={strings.years}
          options={yearOptions}
          value={query.year}
          onChange={(year) => updateQuery({ year })}
        />
      )}
      <FilterChipRow
        label={strings.months}
        options={monthOptions}
        value={query.month}
        onChange={(month) => updateQuery({ month })}
      />
    </>
  );

  return (
    <Screen layout="fixed" header={header}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.results}>
        <QueryBoundary query={resultsQuery} skeleton={<View />}>
          {renderResults}
        </QueryBoundary>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
});
