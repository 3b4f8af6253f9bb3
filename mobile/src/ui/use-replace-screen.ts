import { router, useNavigation } from 'expo-router';

/**
 * Gives a function that puts a route in this screen's place after a wait. If the user has left
 * meanwhile it does nothing, since it would replace the screen that they went to, even Home.
 */
export function useReplaceScreen(): (route: string) => void {
  const navigation = useNavigation();
  return (route) => {
    if (navigation.isFocused()) router.replace(route);
  };
}
