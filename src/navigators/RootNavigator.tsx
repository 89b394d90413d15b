import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../core/api/accounts';
import { SignInLinkDialogs } from '../components/signIn/SignInLinkDialogs';
import { useAppSelector } from '../hooks/useStore';
import { UserContext } from '../hooks/useUser';
import { toast } from '../lib/toast';
import { useTheme } from '../theme';
import { OwnerNavigator } from './OwnerNavigator';
import { PartnerNavigator } from './PartnerNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function navigatorFor(user: User | null): ReactNode {
  if (!user) return <SignedOutNavigator />;
  return user.role === 'partner_staff' ? (
    <PartnerNavigator />
  ) : (
    <OwnerNavigator />
  );
}

/** The session chooses the screens. Each account and role starts with fresh ones. */
export function RootNavigator(): ReactNode {
  const { t } = useTranslation('shell');
  const theme = useTheme();
  const navigation = useNavigationContainerRef();
  const user = useAppSelector(({ saved }) => saved.user);
  const restored = useAppSelector(({ session }) => session.restored);
  const endedByServer = useAppSelector(({ session }) => session.endedByServer);

  useEffect(() => {
    if (endedByServer) toast.info(t('sessionEnded'));
  }, [endedByServer, t]);

  if (!restored) return null;
  return (
    <UserContext value={user}>
      <NavigationContainer
        key={user && `${user.id} ${user.role}`}
        ref={navigation}
        theme={theme.navigation}
        documentTitle={{ enabled: false }}
      >
        {navigatorFor(user)}
      </NavigationContainer>
      <SignInLinkDialogs
        user={user}
        onOpen={(screen) => navigation.navigate(screen)}
      />
    </UserContext>
  );
}
