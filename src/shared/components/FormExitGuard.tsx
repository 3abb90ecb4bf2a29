import { type Href, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { commonStrings } from '../constants/strings/common';
import { useGoBack } from '../hooks/useGoBack';
import { ConfirmSheet } from './ConfirmSheet';

const strings = commonStrings.discardChanges;

export interface FormExitGuardProps {
  isDirty: boolean;
  isSaved: boolean;
  /** Where a saved form leads when there is no history. */
  fallbackHref: Href;
}

/** Asks before any way of leaving a changed form, and goes back once the form is saved. */
export function FormExitGuard({
  isDirty,
  isSaved,
  fallbackHref,
}: FormExitGuardProps): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack(fallbackHref);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));

  // An effect runs after the render that lifts the guard; a mutation's callback would run before.
  const leaveForm = useEffectEvent(goBack);
  useEffect(() => {
    if (isSaved) {
      leaveForm();
    }
  }, [isSaved]);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      title={strings.title}
      message={strings.message}
      confirmLabel={strings.confirm}
      cancelLabel={strings.cancel}
      isDestructive
      isOpen={blockedAction !== null}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
