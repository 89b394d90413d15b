import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotLoaded } from '../../components/remote/NotLoaded';
import { OfflineBanner } from '../../components/remote/OfflineBanner';
import { UnprovenEmailBanner } from '../../components/account/UnprovenEmailBanner';
import {
  Button,
  EmptyView,
  Screen,
  ShopIllustration,
} from '../../components/ui';
import { useKeys } from '../../hooks/useKeys';
import { useUser } from '../../hooks/useUser';
import { usePhoneSize } from '../../theme';
import { ArchivedKeys } from './ArchivedKeys';
import { KeyList } from './KeyList';

export function Keys(): ReactElement {
  const { t } = useTranslation('keys');
  const navigation = useNavigation();
  const remote = useKeys();
  const keys = remote.data;
  // On a short phone the banner takes the picture's room, so Add key stays in view.
  const { short } = usePhoneSize();
  const roomForPicture = useUser().emailProven || !short;

  const open = (keyId: string): void =>
    navigation.navigate('KeyDetail', { keyId });
  const addKey = {
    label: t('addKey'),
    icon: Plus,
    onPress: () => navigation.navigate('AddKey'),
  };

  return (
    <Screen
      title={t('title')}
      actions={!!keys?.length && <Button compact {...addKey} />}
      banner={<OfflineBanner of={remote} />}
      onRefresh={remote.refresh}
      refreshing={remote.refreshing}
    >
      {keys && <UnprovenEmailBanner />}
      <NotLoaded of={remote} />
      {keys?.length === 0 && (
        <EmptyView
          picture={roomForPicture && <ShopIllustration />}
          title={t('empty.title')}
          body={t('empty.body')}
          action={addKey}
        />
      )}
      {!!keys?.length && <KeyList keys={keys} onOpen={open} />}
      {keys && <ArchivedKeys onOpen={open} />}
    </Screen>
  );
}
