import type { ReactElement } from 'react';

import {
  Banner,
  Button,
  Screen,
  ScreenHeader,
  StateView,
  type StateViewProps,
} from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { exportStrings } from '@/shared/constants/strings/export';
import { useGoBack } from '@/shared/hooks/useGoBack';

interface TaskResultScreenProps extends Omit<StateViewProps, 'action'> {
  skippedCount?: number;
}

export function TaskResultScreen({
  skippedCount = 0,
  ...stateProps
}: TaskResultScreenProps): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader />}
      footer={
        <>
          {skippedCount > 0 && (
            <Banner tone="accent" message={exportStrings.skipped(skippedCount)} />
          )}
          <Button label={commonStrings.done} onPress={goBack} />
        </>
      }
    >
      <StateView {...stateProps} />
    </Screen>
  );
}
