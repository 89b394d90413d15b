import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAccessCode } from '../../../core/accessCode';
import type { Code } from '../../../core/api/codes';
import type { Key } from '../../../core/api/keys';
import { MAX_FAILED_ATTEMPTS as limit } from '../../../core/codes';
import { formatWindow, nameOf } from '../../components/codes/codeWords';
import { timeZoneOf } from '../../components/keys/keyTimes';
import {
  ActionSheet,
  Banner,
  Card,
  ConfirmDialog,
  IconButton,
  Text,
} from '../../components/ui';
import { usePlainCode } from '../../hooks/usePlainCode';
import { makeStyles, space } from '../../theme';
import { useCodeActions } from './useCodeActions';

interface Props {
  of: Key;
  /** Active, or locked out. */
  code: Code;
  now: Date;
}

export function CodeCard({ of: key, code, now }: Props): ReactElement {
  const { t } = useTranslation('codes');
  const styles = useStyles();
  const plain = usePlainCode(code.id);
  const [menuOpen, setMenuOpen] = useState(false);
  const { share, replace, menu, question } = useCodeActions(key, code, plain);
  const name = nameOf(code);
  const lockedOut = code.status === 'revoked';

  return (
    <Card style={lockedOut && styles.lockedOut}>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text
            aria-hidden={!plain}
            variant="monoStrong"
            tone={plain ? 'default' : 'secondary'}
          >
            {plain ? formatAccessCode(plain.code) : t('list.hidden')}
          </Text>
          <Text variant="small">{name}</Text>
          <Text variant="small" tone="secondary">
            {formatWindow(code, timeZoneOf(key))}
          </Text>
        </View>
        {share && (
          <IconButton
            icon={Share2}
            tone="accent"
            label={t('list.shareOf', { name })}
            onPress={share.onPress}
          />
        )}
        <IconButton
          icon={Ellipsis}
          label={t('list.menuOf', { name })}
          onPress={() => setMenuOpen(true)}
        />
      </View>

      {lockedOut ? (
        <Banner
          tone="danger"
          message={
            code.failedAttempts >= limit
              ? t('list.lockedOut', { limit })
              : t('list.withdrawn')
          }
          action={replace}
        />
      ) : (
        <>
          {code.failedAttempts > 0 && (
            <Banner
              tone="warning"
              message={t('list.attempts', {
                attempts: code.failedAttempts,
                limit,
              })}
            />
          )}
          {/* A saved list can outlive its codes. */}
          {new Date(code.expiresAt) <= now && (
            <Banner tone="warning" message={t('list.expired')} />
          )}
          {!plain && (
            <Banner
              tone="neutral"
              icon={Smartphone}
              message={t('list.elsewhere')}
              action={replace}
            />
          )}
        </>
      )}

      {menuOpen && (
        <ActionSheet
          visible
          title={name}
          actions={menu}
          onDismiss={() => setMenuOpen(false)}
        />
      )}
      {question && <ConfirmDialog {...question} />}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  lockedOut: { borderColor: colors.danger },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  words: { flex: 1 },
}));
