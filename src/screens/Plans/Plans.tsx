import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAID_PLANS, type Plan } from '../../../core/api/plans';
import { PLANS } from '../../../core/plans';
import { UsageCard } from '../../components/plans/UsageCard';
import { NotLoaded } from '../../components/remote/NotLoaded';
import { OfflineBanner } from '../../components/remote/OfflineBanner';
import {
  Banner,
  Button,
  Screen,
  SectionHeader,
  Text,
} from '../../components/ui';
import { useExit } from '../../hooks/useExit';
import { useRemote } from '../../hooks/useRemote';
import type { ScreenProps } from '../../lib/screenParams';
import { toast } from '../../lib/toast';
import { useGetPlanQuery } from '../../store/api/plans';
import { space } from '../../theme';
import { BackToFree } from './BackToFree';
import { PaidPlan } from './PaidPlan';
import { SetbackBanner } from './SetbackBanner';
import { useCheckout } from './useCheckout';
import { useOffers } from './useOffers';

export function Plans({ route }: ScreenProps<'Plans'>): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const exit = useExit();
  const reason = route.params?.reason;
  const remote = useRemote(useGetPlanQuery());
  const { data: plan, offline } = remote;
  const offers = useOffers();

  function onChanged(changed: Plan): void {
    toast.success(t('nowOn', { plan: PLANS[changed.plan].title }));
    // The form that was refused waits beneath, with what was typed into it.
    if (reason) exit.back();
  }

  const checkout = useCheckout(plan, onChanged);
  const obstacle = reason ?? (plan?.status === 'past_due' && t('pastDue'));
  const restore = checkout && (
    <Button
      label={t('restore')}
      variant={checkout.unreported ? 'primary' : 'text'}
      compact={!checkout.unreported}
      busy={checkout.busyWith === 'restore'}
      disabled={!!checkout.busyWith && checkout.busyWith !== 'restore'}
      onPress={checkout.restore}
    />
  );

  return (
    <Screen
      title={t('title')}
      banner={<OfflineBanner of={remote} />}
      onRefresh={remote.refresh}
      refreshing={remote.refreshing}
      // Pinned, so that a purchase's outcome is seen however far the page has scrolled.
      footer={
        checkout?.setback && (
          <>
            <SetbackBanner {...checkout.setback} />
            {checkout.unreported && restore}
          </>
        )
      }
    >
      {!!obstacle && <Banner tone="danger" message={obstacle} />}
      <NotLoaded of={remote} />
      {plan && (
        <>
          <UsageCard plan={plan} offer={offers.of(plan.plan)} />
          <SectionHeader title={t(checkout ? 'choose' : 'compare')}>
            {checkout?.unreported === false && (
              <View style={styles.link}>{restore}</View>
            )}
          </SectionHeader>
          {!checkout && <Banner tone="neutral" message={t('unavailable')} />}
          {offers.failed && (
            <Banner
              tone="warning"
              message={t('noPrices')}
              action={{ label: t('common:tryAgain'), onPress: offers.retry }}
            />
          )}
          {PAID_PLANS.map((name) => (
            <PaidPlan
              key={name}
              name={name}
              offer={offers.of(name)}
              current={plan}
              checkout={checkout}
              offline={offline}
            />
          ))}
          {plan.plan !== 'free' && (
            <BackToFree current={plan} onChanged={onChanged} />
          )}
          <Text variant="small" tone="secondary">
            {t('smallPrint')}
          </Text>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Its touch target reaches into the gaps around the heading.
  link: {
    marginTop: -space.sm,
    marginBottom: -space.md,
    marginHorizontal: -space.sm,
  },
});
