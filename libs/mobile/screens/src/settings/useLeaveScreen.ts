import { useAppNavigation } from '../navigation/hooks';

/** Returns a function that goes back, unless the user left while a request was running. */
export function useLeaveScreen(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
