import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAccessCode } from '../../../core/accessCode';
import type { Code } from '../../../core/api/codes';
import type { Key } from '../../../core/api/keys';
import { formatWindow, nameOf } from '../../components/codes/codeWords';
import { timeZoneOf } from '../../components/keys/keyTimes';
import {
  ActionSheet,
  Card,
  ConfirmDialog,
  IconButton,
  Text,
  Touchable,
} from '../../components/ui';
import { usePlainCode } from '../../hooks/usePlainCode';
import { makeStyles, radius, space } from '../../theme';
import { CodeNotices } from './CodeNotices';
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
  const { show, share, replace, menu, question } = useCodeActions(
    key,
    code,
    plain,
  );
  const name = nameOf(code);

  const words = (
    <>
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
    </>
  );

  return (
    <Card style={code.status === 'revoked' && styles.lockedOut}>
      <View style={styles.row}>
        {show ? (
          <Touchable
            accessibilityHint={show.label}
            onPress={show.onPress}
            style={styles.words}
          >
            {words}
          </Touchable>
        ) : (
          <View style={styles.words}>{words}</View>
        )}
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
      <CodeNotices
        code={code}
        now={now}
        shareable={!!share}
        replace={replace}
      />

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
  words: {
    flex: 1,
    margin: -space.xs,
    padding: space.xs,
    borderRadius: radius.control,
  },
}));
