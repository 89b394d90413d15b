import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Key } from '../../../core/api/keys';
import type { Partner } from '../../../core/api/partners';
import { FobLine } from '../../components/keys/FobLine';
import { formatDue, formatSince } from '../../components/keys/keyTimes';
import { PartnerDetails } from '../../components/partners/PartnerDetails';
import { STANDING_LOOKS, standingOf } from '../../components/keys/standing';
import {
  Card,
  Divider,
  Text,
  type InlineActionProps,
} from '../../components/ui';
import { makeStyles, space } from '../../theme';
import { CardFoot } from './CardFoot';
import { Track } from './Track';

interface Props {
  of: Key;
  now: Date;
  shortcut?: InlineActionProps;
}

export function Whereabouts({ of: key, now, shortcut }: Props): ReactElement {
  const { t } = useTranslation('keys');
  const styles = useStyles();
  const standing = standingOf(key, now);
  const overdue = standing === 'overdue';
  const { tone } = STANDING_LOOKS[standing];
  const { title, body, partner } = describe(key, now, t);

  return (
    <Card style={overdue && styles.overdue}>
      {standing !== 'archived' && (
        <>
          <Track
            state={key.state}
            tone={tone === 'neutral' ? 'accent' : tone}
          />
          <Divider />
        </>
      )}
      <View style={styles.words}>
        <Text
          role="heading"
          variant="title"
          tone={overdue ? 'danger' : 'default'}
        >
          {title}
        </Text>
        {!!body && (
          <Text variant="small" tone="secondary">
            {body}
          </Text>
        )}
        {partner && <PartnerDetails partner={partner} />}
      </View>
      <CardFoot action={shortcut}>
        <FobLine of={key} />
      </CardFoot>
    </Card>
  );
}

function describe(
  key: Key,
  now: Date,
  t: TFunction<'keys'>,
): { title: string; body?: string; partner?: Partner } {
  const { currentPartner: holder, homePartner: home } = key;
  const standing = standingOf(key, now);
  const title = t(`standing.${standing}`);
  const times = { since: formatSince(key, now), due: formatDue(key) };

  if (holder) {
    const away = home && home.id !== holder.id;
    return {
      title: t('where.at', { partner: holder.name }),
      body: away ? t('where.away', { partner: home.name }) : undefined,
      partner: holder,
    };
  }
  switch (standing) {
    case 'archived':
      return { title, body: t('where.archived') };
    case 'overdue':
      return { title: t('where.notBack'), body: t('where.overdue', times) };
    case 'with_recipient':
      return {
        title,
        body: t(times.due ? 'where.due' : 'where.noReturn', times),
      };
    default:
      if (!home) return { title, body: t('where.needsPartner') };
      return home.active
        ? {
            title,
            body: t('where.ready', { partner: home.name }),
            partner: home,
          }
        : { title, body: t('where.inactive', { partner: home.name }) };
  }
}

const useStyles = makeStyles(({ colors }) => ({
  overdue: { borderColor: colors.danger },
  words: { gap: space.xs },
}));
