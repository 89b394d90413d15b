import type { ReactNode } from 'react';
import { useFreshData } from '../hooks/useFreshData';
import { usePush } from '../hooks/usePush';
import { useSaveAhead } from '../hooks/useSaveAhead';
import { Stack, useStackOptions } from './stack';
import { Tab, useTabOptions } from './tabs';

function OwnerTabs(): ReactNode {
  useFreshData();
  useSaveAhead();
  usePush();

  return <Tab.Navigator screenOptions={useTabOptions()}></Tab.Navigator>;
}

export function OwnerNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="OwnerTabs" component={OwnerTabs} />
    </Stack.Navigator>
  );
}
