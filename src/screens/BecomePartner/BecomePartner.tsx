import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  EmptyView,
  Screen,
  ShopIllustration,
  useAnnouncement,
} from '../../components/ui';
import type { ScreenProps } from '../../lib/screenParams';
import { ApplicationForm, type Application } from './ApplicationForm';

export function BecomePartner({
  navigation,
}: ScreenProps<'BecomePartner'>): ReactElement {
  const { t } = useTranslation(['becomePartner', 'common']);
  const [sent, setSent] = useState<Application | null>(null);
  useAnnouncement(sent ? t('sent.title') : undefined);

  if (!sent) return <ApplicationForm onSent={setSent} />;
  const { businessName, contactEmail } = sent;
  return (
    <Screen
      title={t('title')}
      footer={
        <Button label={t('common:done')} onPress={() => navigation.goBack()} />
      }
    >
      <EmptyView
        picture={<ShopIllustration />}
        title={t('sent.title')}
        body={t('sent.body', { businessName, contactEmail })}
      >
        <Badge tone="warning" icon={Clock} label={t('sent.status')} />
      </EmptyView>
    </Screen>
  );
}
