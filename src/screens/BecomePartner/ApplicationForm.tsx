import { zodResolver } from '@hookform/resolvers/zod';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { newApplicationSchema } from '../../../core/api/applications';
import { DiscardDialog } from '../../components/forms/DiscardDialog';
import { EmailField } from '../../components/forms/EmailField';
import {
  Button,
  FormField,
  nextOnReturn,
  Screen,
  Text,
} from '../../components/ui';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSubmit } from '../../hooks/useSubmit';
import { useApplyAsPartnerMutation } from '../../store/api/partners';

export type Application = z.output<typeof newApplicationSchema>;

export function ApplicationForm({
  onSent,
}: {
  onSent: (application: Application) => void;
}): ReactElement {
  const { t } = useTranslation('becomePartner');
  const [apply, { isLoading }] = useApplyAsPartnerMutation();
  const form = useForm({
    resolver: zodResolver(newApplicationSchema),
    defaultValues: {
      businessName: '',
      city: '',
      contactEmail: '',
      contactPhone: '',
      hours: '',
    },
  });
  const { control, setFocus } = form;
  const guard = useLeaveGuard(form.formState.isDirty);

  const submit = useSubmit(form, async (application) => {
    await apply(application).unwrap();
    onSent(application);
  });

  return (
    <Screen
      title={t('title')}
      footer={<Button label={t('submit')} busy={isLoading} onPress={submit} />}
    >
      <Text tone="secondary">{t('pitch')}</Text>
      <FormField
        control={control}
        name="businessName"
        icon={Store}
        label={t('businessName')}
        autoCapitalize="words"
        textContentType="organizationName"
        {...nextOnReturn(() => setFocus('city'))}
      />
      <FormField
        control={control}
        name="city"
        icon={MapPin}
        label={t('city')}
        autoCapitalize="words"
        textContentType="addressCity"
        {...nextOnReturn(() => setFocus('contactEmail'))}
      />
      <EmailField
        control={control}
        name="contactEmail"
        label={t('contactEmail')}
        {...nextOnReturn(() => setFocus('contactPhone'))}
      />
      <FormField
        control={control}
        name="contactPhone"
        icon={Phone}
        label={t('contactPhone')}
        hint={t('phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        {...nextOnReturn(() => setFocus('hours'))}
      />
      <FormField
        multiline
        control={control}
        name="hours"
        label={t('hours')}
        placeholder={t('hoursPlaceholder')}
      />
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
