import {
  StackActions,
  useNavigation,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import type { ScreenParams } from '../lib/screenParams';

interface Exit {
  back: () => void;
  to: <Name extends keyof ScreenParams>(
    name: Name,
    params: ScreenParams[Name],
  ) => void;
}

/**
 * Closes or replaces this screen and no other. A slow reply can come after its
 * screen was left or covered, and plain `goBack` or `replace` would then act on
 * whichever is on top.
 */
export function useExit(): Exit {
  const navigation = useNavigation();
  const route = useRoute();

  function exit(action: NavigationAction): void {
    const stack = navigation.getState();
    if (!stack?.routes.some(({ key }) => key === route.key)) return;
    navigation.dispatch({ ...action, target: stack.key });
  }
  return {
    back: () => exit(StackActions.pop()),
    to: (name, params) => exit(StackActions.replace(name, params)),
  };
}
