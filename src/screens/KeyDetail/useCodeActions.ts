import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Code } from '../../../core/api/codes';
import type { Key } from '../../../core/api/keys';
import { nameOf } from '../../components/codes/codeWords';
import { sharedMessage } from '../../components/codes/sharedMessage';
import { useShare } from '../../components/codes/useShare';
import type { ConfirmDialog, SheetAction } from '../../components/ui';
import type { PlainCode } from '../../hooks/usePlainCode';
import { useShowFailure } from '../../hooks/useShowFailure';
import { toast } from '../../lib/toast';
import {
  useReplaceCodeMutation,
  useRevokeCodeMutation,
} from '../../store/api/codes';

interface CodeActions {
  /** These two are null where this phone doesn't have the characters. */
  show: SheetAction | null;
  share: SheetAction | null;
  replace: SheetAction & { busy: boolean };
  menu: SheetAction[];
  /** What an action wants to know before it goes ahead. */
  question: ComponentProps<typeof ConfirmDialog> | null;
}

export function useCodeActions(
  key: Key,
  code: Code,
  plain: PlainCode | null,
): CodeActions {
  const { t } = useTranslation('codes');
  const navigation = useNavigation();
  const showFailure = useShowFailure();
  const send = useShare();
  const [replaceCode, { isLoading: replacing }] = useReplaceCodeMutation();
  const [revokeCode, { isLoading: revoking }] = useRevokeCodeMutation();
  const [asking, setAsking] = useState<'replace' | 'revoke' | null>(null);

  const works = code.status === 'active';
  const ids = { keyId: key.id, codeId: code.id };
  const close = (): void => setAsking(null);
  const open = ({ id }: Code): void =>
    navigation.navigate('CodeReady', { keyId: key.id, codeId: id });

  const goAhead = {
    replace: () =>
      replaceCode(ids).unwrap().then(open, showFailure).finally(close),
    revoke: () =>
      revokeCode(ids)
        .unwrap()
        .then(() => toast.success(t('revoke.done')), showFailure)
        .finally(close),
  };

  const show = plain && {
    label: t('actions.show'),
    icon: Eye,
    onPress: () => open(code),
  };
  const share = plain && {
    label: t('actions.share'),
    icon: Share2,
    onPress: () => send(sharedMessage(key, code, plain)),
  };
  const replace = {
    label: t('actions.replace'),
    icon: RefreshCw,
    busy: replacing,
    // Replacing a code that still works turns away whoever holds it.
    onPress: works ? () => setAsking('replace') : goAhead.replace,
  };
  const revoke = {
    label: t('actions.revoke'),
    icon: Ban,
    danger: true,
    onPress: () => setAsking('revoke'),
  };

  return {
    show,
    share,
    replace,
    menu: [show, share, replace, revoke].filter((action) => action !== null),
    question: asking && {
      visible: true,
      title: t(`${asking}.title`),
      body: works
        ? t(`${asking}.body`, { name: nameOf(code) })
        : t('revoke.lockedOut'),
      confirmLabel: t(`actions.${asking}`),
      danger: asking === 'revoke',
      busy: replacing || revoking,
      onConfirm: goAhead[asking],
      onCancel: close,
    },
  };
}
