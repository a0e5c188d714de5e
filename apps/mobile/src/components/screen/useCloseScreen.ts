import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes this screen. A second call, as from a double tap, does nothing. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
