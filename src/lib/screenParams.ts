import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { NewCode } from '../../core/api/codes';
import type { Period } from './period';

export type TabParams = {
  Keys: undefined;
  History: { keyId?: string; period?: Period } | undefined;
  Counter: undefined;
  HeldHere: undefined;
  Account: undefined;
};

/** Params hold ids only: no plain code travels through navigation. */
export type ScreenParams = {
  SignIn: undefined;
  SignUp: { email: string };
  RequestLink: { email?: string } | undefined;
  CheckMail: { email: string };
  BecomePartner: undefined;

  OwnerTabs: NavigatorScreenParams<TabParams> | undefined;
  AddKey: undefined;
  KeyDetail: { keyId: string };
  RenameKey: { keyId: string };
  NewCode: { keyId: string; type: NewCode['type'] };
  CodeReady: { keyId: string; codeId: string };
  PartnerMap: { keyId: string };
  Plans: { reason?: string } | undefined;
  NotificationSettings: undefined;

  PartnerTabs: NavigatorScreenParams<TabParams> | undefined;

  Password: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> = StackScreenProps<
  ScreenParams,
  Name
>;
