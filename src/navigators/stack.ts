import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import type { ScreenParams } from '../lib/screenParams';
import { useReducedMotion } from '../theme';

export const Stack = createStackNavigator<ScreenParams>();

export function useStackOptions(): StackNavigationOptions {
  const reducedMotion = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(reducedMotion && { animation: 'none' }),
  };
}
