import { zodResolver } from '@hookform/resolvers/zod';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyDetail } from '../../../core/api/keys';
import { timeZoneOf } from '../../components/keys/keyTimes';
import { DiscardDialog } from '../../components/forms/DiscardDialog';
import {
  Banner,
  Button,
  FormField,
  ListCard,
  Screen,
  Segmented,
  SwitchRow,
  useAnnouncement,
} from '../../components/ui';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNow } from '../../hooks/useNow';
import { useSubmit } from '../../hooks/useSubmit';
import { Cost } from './Cost';
import {
  allowsReturn,
  draftSchema,
  hasEntries,
  windowOf,
  type CodeRequest,
  type Draft,
} from './draft';
import { OverlapWarning } from './OverlapWarning';
import { Purpose } from './Purpose';
import { useIssueCode } from './useIssueCode';
import { WindowFields } from './WindowFields';

interface Props {
  of: KeyDetail;
  /** Chosen at first. */
  type: Draft['type'];
  offline: boolean;
  onIssued: (codeId: string) => void;
}

export function CodeForm({
  of: key,
  type: firstType,
  offline,
  onIssued,
}: Props): ReactElement {
  const { t } = useTranslation(['codes', 'common']);
  const now = useNow();
  // An issued code joins its key and its plan before this screen has slid away.
  const { issue, issued, unanswered } = useIssueCode(key, offline);
  const timeZone = timeZoneOf(key);

  const form = useForm<Draft, unknown, CodeRequest>({
    resolver: zodResolver(draftSchema(timeZone)),
    mode: 'onChange',
    defaultValues: {
      type: firstType,
      validFrom: 'now',
      expiresAt: 'oneDay',
      allowReturn: false,
      recipientNickname: '',
    },
  });
  const { control } = form;
  const { errors, isSubmitting } = form.formState;
  const draft = useWatch({ control, compute: (values: Draft) => values });
  const guard = useLeaveGuard(hasEntries(draft));

  useAnnouncement(unanswered ? t('common:noConnection') : undefined);

  const submit = useSubmit(form, async (request) => {
    const codeId = await issue(request);
    if (!codeId) return;
    guard.release();
    onIssued(codeId);
  });

  /** The line above the button, which stays in view when the fields don't. */
  function status(): ReactNode {
    if (errors.validFrom || errors.expiresAt) {
      return <Banner tone="warning" message={t('form.checkTimes')} />;
    }
    if (offline || unanswered) {
      return (
        <Banner
          tone="warning"
          icon={WifiOff}
          message={t('common:noConnection')}
        />
      );
    }
    return !issued && <Cost keyId={key.id} allowReturn={allowsReturn(draft)} />;
  }

  return (
    <Screen
      title={t('form.title')}
      footer={
        <>
          {status()}
          <Button
            deliberate
            label={t(unanswered ? 'common:tryAgain' : 'form.create')}
            busy={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Segmented
        label={t('form.type')}
        options={[
          { value: 'pickup', label: t('kind.pickup') },
          { value: 'deposit', label: t('kind.deposit') },
        ]}
        value={draft.type}
        onChange={(type) => form.setValue('type', type)}
      />
      <Purpose of={key} type={draft.type} />
      <WindowFields control={control} timeZone={timeZone} now={now} />
      {draft.type === 'pickup' && (
        <>
          {!issued && !unanswered && (
            <OverlapWarning of={key} window={windowOf(draft, timeZone, now)} />
          )}
          <ListCard>
            <SwitchRow
              title={t('form.allowReturn')}
              subtitle={t('form.allowReturnHint')}
              value={draft.allowReturn}
              onChange={(allow) => form.setValue('allowReturn', allow)}
            />
          </ListCard>
        </>
      )}
      <FormField
        control={control}
        name="recipientNickname"
        label={t('form.nickname')}
        hint={t('form.nicknameHint')}
        autoComplete="off"
        returnKeyType="done"
      />
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
