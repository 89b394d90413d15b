import type { ReactNode } from 'react';
import { useFreshData } from '../hooks/useFreshData';
import { useNoticeTaps } from '../hooks/useNoticeTaps';
import { usePush } from '../hooks/usePush';
import { useSaveAhead } from '../hooks/useSaveAhead';
import { Account } from '../screens/Account/Account';
import { AddKey } from '../screens/AddKey/AddKey';
import { BecomePartner } from '../screens/BecomePartner/BecomePartner';
import { CodeReady } from '../screens/CodeReady/CodeReady';
import { DeleteAccount } from '../screens/DeleteAccount/DeleteAccount';
import { KeyDetail } from '../screens/KeyDetail/KeyDetail';
import { Keys } from '../screens/Keys/Keys';
import { NewCode } from '../screens/NewCode/NewCode';
import { NotificationSettings } from '../screens/NotificationSettings/NotificationSettings';
import { Password } from '../screens/Password/Password';
import { RenameKey } from '../screens/RenameKey/RenameKey';
import { History } from '../screens/History/History';
import { PartnerMap } from '../screens/PartnerMap/PartnerMap';
import { Plans } from '../screens/Plans/Plans';
import { Stack, useStackOptions } from './stack';
import { Tab, useTabOptions } from './tabs';

function OwnerTabs(): ReactNode {
  useFreshData();
  useSaveAhead();
  usePush();
  useNoticeTaps();

  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen name="Keys" component={Keys} />
      <Tab.Screen name="History" component={History} />
      <Tab.Screen name="Account" component={Account} />
    </Tab.Navigator>
  );
}

export function OwnerNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="OwnerTabs" component={OwnerTabs} />
      <Stack.Screen name="AddKey" component={AddKey} />
      <Stack.Screen name="KeyDetail" component={KeyDetail} />
      <Stack.Screen name="RenameKey" component={RenameKey} />
      <Stack.Screen name="NewCode" component={NewCode} />
      <Stack.Screen name="CodeReady" component={CodeReady} />
      <Stack.Screen name="PartnerMap" component={PartnerMap} />
      <Stack.Screen name="Plans" component={Plans} />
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
