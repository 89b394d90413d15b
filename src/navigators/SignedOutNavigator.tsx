import type { ReactNode } from 'react';
import { Stack, useStackOptions } from './stack';

export function SignedOutNavigator(): ReactNode {
  return <Stack.Navigator screenOptions={useStackOptions()}></Stack.Navigator>;
}
