import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDiaryMutation } from '@/lib/diary/hooks';
import { Banner, Button, Card, Sheet, showErrorToast, showToast, Text } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { syncStrings } from '@/shared/constants/strings/sync';

import { dismissRejectedEdit, type RejectedEdit } from '../services/rejectedEdits';

const strings = syncStrings.rejected;

export interface RejectedEditBannerProps {
  edit: RejectedEdit;
  style?: StyleProp<ViewStyle>;
}

export function RejectedEditBanner({ edit, style }: RejectedEditBannerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const dismiss = useDiaryMutation(dismissRejectedEdit);

  function copyText(): void {
    setStringAsync(edit.text).then(() => showToast(strings.copied), showErrorToast);
  }

  return (
    <>
      <Banner
        tone="accent"
        message={strings.banner(edit.treeName)}
        action={{ label: strings.view, onPress: () => setIsOpen(true) }}
        style={style}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={strings.title}>
        <Text color="textSecondary">{strings.message}</Text>
        <Card>
          <Text selectable>{edit.text}</Text>
        </Card>
        <Button label={strings.copy} onPress={copyText} />
        <Button
          label={commonStrings.dismiss}
          variant="secondary"
          onPress={() => dismiss.mutate(edit.id, { onError: showErrorToast })}
        />
      </Sheet>
    </>
  );
}
