import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAccessCode } from '../../../core/accessCode';
import type { Code } from '../../../core/api/codes';
import { zoneName } from '../../../core/partnerTime';
import { formatWindow } from '../../components/codes/codeWords';
import { Text } from '../../components/ui';
import { makeStyles, radius, space } from '../../theme';

const SHOULDER = 72;

interface Props {
  code: Code;
  characters: string;
  timeZone: string;
}

/** The brass key tag that carries a code, large enough to read across a counter. */
export function CodeTag({ code, characters, timeZone }: Props): ReactElement {
  const { t } = useTranslation('codes');
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <View style={styles.eyelet}>
        <View style={styles.rim} />
        <View style={styles.hole} />
      </View>
      <Text variant="smallStrong" tone="onBrass" align="center">
        {t(`ready.tag.${code.type}`)}
      </Text>
      {/* At its own size it already fills a narrow phone. */}
      <Text
        selectable
        variant="monoHero"
        tone="onBrass"
        align="center"
        maxFontSizeMultiplier={1}
      >
        {formatAccessCode(characters)}
      </Text>
      <Text variant="small" tone="onBrass" align="center">
        {formatWindow(code, timeZone)}
      </Text>
      <Text variant="caption" tone="onBrass" align="center">
        {zoneName(timeZone)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tag: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.lg,
    borderRadius: radius.sheet,
    borderTopLeftRadius: SHOULDER,
    borderTopRightRadius: SHOULDER,
    backgroundColor: colors.brass,
  },
  eyelet: { alignSelf: 'center', marginBottom: space.sm, padding: 5 },
  rim: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.onBrass,
    opacity: 0.16,
  },
  hole: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
}));
