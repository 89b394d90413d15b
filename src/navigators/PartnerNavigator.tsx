import type { ReactNode } from 'react';
import { useFreshData } from '../hooks/useFreshData';
import { Stack, useStackOptions } from './stack';
import { Tab, useTabOptions } from './tabs';

function PartnerTabs(): ReactNode {
  useFreshData();

  return <Tab.Navigator screenOptions={useTabOptions()}></Tab.Navigator>;
}

export function PartnerNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="PartnerTabs" component={PartnerTabs} />
    </Stack.Navigator>
  );
}
