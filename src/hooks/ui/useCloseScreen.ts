import { useNavigation } from 'expo-router';

/** Returns a function that closes this screen. A second tap does not close the one under it. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
