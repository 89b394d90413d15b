import type { ReactNode } from 'react';
import { useFreshData } from '../hooks/useFreshData';
import { Account } from '../screens/Account/Account';
import { DeleteAccount } from '../screens/DeleteAccount/DeleteAccount';
import { Password } from '../screens/Password/Password';
import { Counter } from '../screens/Counter/Counter';
import { HeldHere } from '../screens/HeldHere/HeldHere';
import { Stack, useStackOptions } from './stack';
import { Tab, useTabOptions } from './tabs';

function PartnerTabs(): ReactNode {
  useFreshData();

  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen name="Counter" component={Counter} />
      <Tab.Screen name="HeldHere" component={HeldHere} />
      <Tab.Screen name="Account" component={Account} />
    </Tab.Navigator>
  );
}

export function PartnerNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="PartnerTabs" component={PartnerTabs} />
      <Stack.Screen name="Password" component={Password} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccount} />
    </Stack.Navigator>
  );
}
