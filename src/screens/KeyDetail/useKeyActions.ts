import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyDetail } from '../../../core/api/keys';
import type { ConfirmDialog, SheetAction } from '../../components/ui';
import { useExit } from '../../hooks/useExit';
import { useShowFailure } from '../../hooks/useShowFailure';
import { toast } from '../../lib/toast';
import {
  useArchiveKeyMutation,
  useReclaimKeyMutation,
} from '../../store/api/keys';
import type { KeyAction } from './offers';

interface KeyActions {
  actions: Record<KeyAction, SheetAction & { busy?: boolean }>;
  /** What an action wants to know before it goes ahead. */
  question: ComponentProps<typeof ConfirmDialog> | null;
}

export function useKeyActions({
  id: keyId,
  label,
  codes,
}: KeyDetail): KeyActions {
  const { t } = useTranslation('keys');
  const navigation = useNavigation();
  const exit = useExit();
  const showFailure = useShowFailure();
  const [reclaimKey, { isLoading: reclaiming }] = useReclaimKeyMutation();
  const [archiveKey, { isLoading: archiving }] = useArchiveKeyMutation();
  const [asking, setAsking] = useState<'reclaim' | 'archive' | null>(null);
  const close = (): void => setAsking(null);

  const reclaim = (): Promise<void> =>
    reclaimKey(keyId)
      .unwrap()
      .then(() => toast.success(t('reclaim.done')), showFailure)
      .finally(close);

  const archive = (): Promise<void> =>
    archiveKey(keyId)
      .unwrap()
      .then(() => {
        toast.success(t('archive.done'));
        exit.back();
      }, showFailure)
      .finally(close);

  const hasReturnCode = codes.some(
    ({ type, canReplace }) => type === 'return' && canReplace,
  );

  return {
    question: asking && {
      visible: true,
      title: t(`${asking}.title`, { label }),
      body: t(`${asking}.body`),
      confirmLabel: t(`actions.${asking}`),
      danger: asking === 'archive',
      busy: reclaiming || archiving,
      onConfirm: { reclaim, archive }[asking],
      onCancel: close,
    },
    actions: {
      choosePartner: {
        label: t('actions.choosePartner'),
        icon: Store,
        onPress: () => navigation.navigate('PartnerMap', { keyId }),
      },
      depositCode: {
        label: t('actions.depositCode'),
        icon: ArrowDownToLine,
        onPress: () =>
          navigation.navigate('NewCode', { keyId, type: 'deposit' }),
      },
      accessCode: {
        label: t('actions.accessCode'),
        icon: Plus,
        onPress: () =>
          navigation.navigate('NewCode', { keyId, type: 'pickup' }),
      },
      reclaim: {
        label: t('actions.reclaim'),
        icon: House,
        busy: reclaiming,
        onPress: hasReturnCode ? () => setAsking('reclaim') : reclaim,
      },
      rename: {
        label: t('actions.rename'),
        icon: Pencil,
        onPress: () => navigation.navigate('RenameKey', { keyId }),
      },
      archive: {
        label: t('actions.archive'),
        icon: Archive,
        danger: true,
        onPress: () => setAsking('archive'),
      },
    },
  };
}
