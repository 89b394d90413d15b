import type { ReactNode } from 'react';
import { useFreshData } from '../hooks/useFreshData';
import { usePush } from '../hooks/usePush';
import { useSaveAhead } from '../hooks/useSaveAhead';
import { Account } from '../screens/Account/Account';
import { DeleteAccount } from '../screens/DeleteAccount/DeleteAccount';
import { NotificationSettings } from '../screens/NotificationSettings/NotificationSettings';
import { Password } from '../screens/Password/Password';
import { BecomePartner } from '../screens/BecomePartner/BecomePartner';
import { Stack, useStackOptions } from './stack';
import { Tab, useTabOptions } from './tabs';

function OwnerTabs(): ReactNode {
  useFreshData();
  useSaveAhead();
  usePush();

  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen name="Account" component={Account} />
    </Tab.Navigator>
  );
}

export function OwnerNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="OwnerTabs" component={OwnerTabs} />
      <Stack.Screen
        name="NotificationSettings"
        component={NotificationSettings}
      />
      <Stack.Screen name="Password" component={Password} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccount} />
      <Stack.Screen name="BecomePartner" component={BecomePartner} />
    </Stack.Navigator>
  );
}
