import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, LargeTitle, Sheet } from '@/shared/components';
import { importStrings as strings } from '@/shared/constants/strings/import';
import { spacing } from '@/shared/constants/theme';

import type { ImportGroup, SkippedPhotos } from '../types';
import { FailureList } from './FailureList';

interface ReviewHeaderProps {
  groups: ImportGroup[];
  skipped: SkippedPhotos;
}

export function ReviewHeader({
  groups,
  skipped: { duplicateCount, failures },
}: ReviewHeaderProps): ReactElement {
  const [isShowingFailures, setIsShowingFailures] = useState(false);
  const treeCount = groups.filter(
    ({ isLeftOut, location }) => !isLeftOut && location !== null,
  ).length;
  const photoCount = groups.reduce((count, { photos }) => count + photos.length, duplicateCount);
  const failureTitle = strings.failures.title(failures.length);

  return (
    <>
      <LargeTitle
        title={strings.review.title(treeCount)}
        subtitle={strings.review.subtitle(photoCount, duplicateCount)}
      />
      {failures.length > 0 && (
        <Banner
          tone="accent"
          message={failureTitle}
          action={{ label: strings.failures.show, onPress: () => setIsShowingFailures(true) }}
          style={styles.banner}
        />
      )}
      <Sheet
        isOpen={isShowingFailures}
        title={failureTitle}
        onClose={() => setIsShowingFailures(false)}
      >
        <FailureList failures={failures} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.md },
});
