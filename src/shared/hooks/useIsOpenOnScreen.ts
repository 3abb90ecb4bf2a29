import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useState } from 'react';

/**
 * Returns `isOpen`, or `false` while a screen that opened later covers the calling one.
 *
 * It listens for `blur` and does not read the focus state, because a screen that is already covered
 * may open a sheet, as a form does to prevent its removal.
 */
export function useIsOpenOnScreen(isOpen: boolean): boolean {
  const navigation = use(NavigationContext);
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    if (!isOpen || navigation === undefined) {
      return undefined;
    }
    const unsubscribeBlur = navigation.addListener('blur', () => setIsCovered(true));
    const unsubscribeFocus = navigation.addListener('focus', () => setIsCovered(false));
    return () => {
      unsubscribeBlur();
      unsubscribeFocus();
      setIsCovered(false);
    };
  }, [isOpen, navigation]);

  return isOpen && !isCovered;
}
