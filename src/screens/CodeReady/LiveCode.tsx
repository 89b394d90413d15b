import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Code } from '../../../core/api/codes';
import type { Key } from '../../../core/api/keys';
import { sharedMessage } from '../../components/codes/sharedMessage';
import { useShare } from '../../components/codes/useShare';
import { timeZoneOf } from '../../components/keys/keyTimes';
import { OfflineBanner } from '../../components/remote/OfflineBanner';
import {
  Button,
  Card,
  Note,
  Screen,
  SectionTitle,
  Text,
} from '../../components/ui';
import type { PlainCode } from '../../hooks/usePlainCode';
import type { Remote } from '../../hooks/useRemote';
import { space } from '../../theme';
import { CodeTag } from './CodeTag';
import { ReturnCode } from './ReturnCode';
import { WhereToGo } from './WhereToGo';

interface Props {
  of: Key;
  remote: Remote<Key>;
  code: Code;
  plain: PlainCode;
  onDone: () => void;
}

export function LiveCode({
  of: key,
  remote,
  code,
  plain,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation(['codes', 'common']);
  const send = useShare();
  const message = sharedMessage(key, code, plain);
  // An owner who holds the key usually takes it to the shop themself.
  const ownErrand = code.type === 'deposit' && key.state === 'with_owner';

  return (
    <Screen
      title={t('ready.title')}
      banner={<OfflineBanner of={remote} />}
      footer={
        <View style={[styles.buttons, ownErrand && styles.abreast]}>
          <Button
            variant={ownErrand ? 'outline' : 'primary'}
            icon={Share2}
            label={t('ready.share')}
            onPress={() => send(message)}
            style={styles.button}
          />
          <Button
            variant={ownErrand ? 'primary' : 'text'}
            label={t('common:done')}
            onPress={onDone}
            style={styles.button}
          />
        </View>
      }
    >
      <CodeTag code={code} characters={plain.code} timeZone={timeZoneOf(key)} />
      {plain.returnCode && <ReturnCode characters={plain.returnCode} />}
      {ownErrand && key.homePartner && <WhereToGo partner={key.homePartner} />}

      <SectionTitle>
        {t(ownErrand ? 'ready.previewForOthers' : 'ready.preview')}
      </SectionTitle>
      <Card well>
        <Text selectable variant="small" tone="secondary">
          {message}
        </Text>
      </Card>
      <Note icon={ShieldCheck}>{t('ready.private')}</Note>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
  abreast: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: '48%' },
});
