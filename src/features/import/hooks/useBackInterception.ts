import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

/** Calls `onBack` in place of leaving the route by Android's back button or a swipe. */
export function useBackInterception(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') {
      onBack();
    } else {
      navigation.dispatch(action);
    }
  });
}
