import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { KeyState } from '../../../core/api/keys';
import { STANDING_LOOKS } from '../../components/keys/standing';
import { IconDisc, Text } from '../../components/ui';
import { useTheme, type Tone } from '../../theme';

const STOPS = ['with_owner', 'at_partner', 'with_recipient'] as const;
const DISC = 40;

interface Props {
  state: KeyState;
  /** Of the stop that has the key. */
  tone: Tone;
}

/** You, Partner, Recipient. Screen readers skip it: the heading below says the same. */
export function Track({ state, tone }: Props): ReactElement {
  const { t } = useTranslation('keys');
  const reached = STOPS.findIndex((stop) => stop === state);
  return (
    <View aria-hidden style={styles.track}>
      {STOPS.map((stop, index) => {
        const here = index === reached;
        return (
          <Fragment key={stop}>
            {index > 0 && <Leg travelled={index <= reached} />}
            <View style={styles.stop}>
              <IconDisc
                icon={STANDING_LOOKS[stop].icon}
                tone={here ? tone : 'neutral'}
                solid={here}
                size={DISC}
              />
              <Text
                variant="caption"
                tone={here ? tone : 'neutral'}
                maxFontSizeMultiplier={1.5}
              >
                {t(`track.${stop}`)}
              </Text>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

function Leg({ travelled }: { travelled: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.leg}>
      <Svg width="100%" height={2}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={travelled ? colors.accent : colors.hairline}
          strokeWidth={2}
          strokeDasharray={travelled ? undefined : '6 4'}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row' },
  stop: { alignItems: 'center', gap: 4, minWidth: 64 },
  leg: { flex: 1, paddingTop: DISC / 2 - 1 },
});
