import type { TFunction } from 'i18next';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, ListCard, useAnnouncement } from '../../components/ui';
import { useShopTime } from '../../hooks/useShopTime';
import { Verdict, type VerdictProps } from './Verdict';
import type { Outcome } from './visit';

function verdictOf(
  outcome: Outcome,
  t: TFunction<['counter', 'common']>,
): VerdictProps {
  switch (outcome.stage) {
    case 'approved':
      return {
        tone: 'accent',
        icon: CircleCheck,
        title: t('approved.title'),
        advice: t(`approved.${outcome.action}`),
      };
    case 'refused':
      return {
        tone: 'danger',
        icon: CircleX,
        title: outcome.refusal.reason,
        advice: t(`refused.${outcome.refusal.error}`),
      };
    case 'unverified':
      return {
        tone: 'warning',
        ...(outcome.failure.error === 'no_connection'
          ? { icon: WifiOff, title: t('common:noConnection') }
          : { icon: TriangleAlert, title: outcome.failure.reason }),
        advice: t('unverified'),
      };
    case 'unknown':
      return {
        tone: 'warning',
        icon: CircleQuestionMark,
        title: t('unknown.title'),
        advice: t('unknown.advice'),
      };
    case 'recorded':
      return {
        tone: 'accent',
        solid: true,
        ...(outcome.action === 'pickup'
          ? { icon: ArrowUpFromLine, title: t('recorded.handOver') }
          : { icon: ArrowDownToLine, title: t('recorded.keep') }),
        advice: t(`recorded.${outcome.action}`),
      };
  }
}

export function OutcomeView({
  outcome,
  busy,
}: {
  outcome: Outcome;
  busy: boolean;
}): ReactElement {
  const { t } = useTranslation(['counter', 'common']);
  const shopTime = useShopTime();
  const verdict = verdictOf(outcome, t);
  // Silent during a call, so that a retry that ends the same way is spoken again.
  useAnnouncement(busy ? undefined : `${verdict.title}. ${verdict.advice}`);

  return (
    <>
      <Verdict {...verdict} />
      <ListCard>
        <DetailRow
          label={t('details.fob')}
          value={outcome.fobCode}
          valueVariant="monoStrong"
        />
        {outcome.stage === 'recorded' ? (
          <DetailRow
            label={t('details.recorded')}
            value={shopTime(outcome.at)}
          />
        ) : (
          'action' in outcome && (
            <DetailRow
              label={t('details.action')}
              value={t(`actions.${outcome.action}`)}
              valueVariant="heading"
            />
          )
        )}
      </ListCard>
    </>
  );
}
