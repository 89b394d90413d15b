import type { ReactNode } from 'react';
import { BecomePartner } from '../screens/BecomePartner/BecomePartner';
import { CheckMail } from '../screens/CheckMail/CheckMail';
import { RequestLink } from '../screens/RequestLink/RequestLink';
import { SignIn } from '../screens/SignIn/SignIn';
import { SignUp } from '../screens/SignUp/SignUp';
import { Stack, useStackOptions } from './stack';

export function SignedOutNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="SignIn" component={SignIn} />
      <Stack.Screen name="SignUp" component={SignUp} />
      <Stack.Screen name="RequestLink" component={RequestLink} />
      <Stack.Screen name="CheckMail" component={CheckMail} />
      <Stack.Screen name="BecomePartner" component={BecomePartner} />
    </Stack.Navigator>
  );
}
