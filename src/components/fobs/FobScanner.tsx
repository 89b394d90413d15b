import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useServices } from '../../services';
import { makeStyles, radius, space, useTheme } from '../../theme';
import { Text, useAnnouncement } from '../ui';
import type { CameraProblem } from './CameraNotice';
import { useFobReader } from './useFobReader';
import { useInFront } from './useInFront';

interface Props {
  /** Called once for a fob, however long it stays in view. */
  onScan: (fobCode: string) => void;
  /** There will be no picture: fall back to typed entry. */
  onUnavailable: (problem: CameraProblem) => void;
}

/** Asks for the camera when it mounts, and runs it only while it can be seen. */
export function FobScanner({ onScan, onUnavailable }: Props): ReactElement {
  const { t } = useTranslation('fobs');
  const styles = useStyles();
  const { scanner } = useServices();
  const focused = useIsFocused();
  const inFront = useInFront();
  const { read, foreign } = useFobReader(onScan);
  const [granted, setGranted] = useState(false);
  useAnnouncement(foreign ? t('notAFob') : undefined);

  const giveUp = useEffectEvent(onUnavailable);
  useEffect(() => {
    let mounted = true;
    scanner.requestPermission().then(
      (permission) => {
        if (!mounted) return;
        if (permission === 'granted') setGranted(true);
        else giveUp(permission === 'blocked' ? 'blocked' : 'denied');
      },
      () => mounted && giveUp('missing'),
    );
    return () => {
      mounted = false;
    };
  }, [scanner]);

  return (
    <View style={styles.camera}>
      {granted && (
        <View style={StyleSheet.absoluteFill}>
          <scanner.Viewfinder
            active={focused && inFront}
            onRead={read}
            onUnavailable={() => onUnavailable('missing')}
          />
        </View>
      )}
      <View style={styles.overlay}>
        <Frame />
        <Text
          role="status"
          variant="label"
          align="center"
          style={[styles.caption, foreign && styles.foreign]}
        >
          {t(foreign ? 'notAFob' : 'aim')}
        </Text>
      </View>
    </View>
  );
}

function Frame(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={184} height={184} viewBox="0 0 208 208">
      <Path
        d="M3 44V21A18 18 0 0 1 21 3h23M164 3h23a18 18 0 0 1 18 18v23M205 164v23a18 18 0 0 1-18 18h-23M44 205H21a18 18 0 0 1-18-18v-23"
        fill="none"
        stroke={colors.brass}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path
        d="M24 104h160"
        stroke={colors.brass}
        strokeWidth={2}
        opacity={0.6}
      />
    </Svg>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  camera: {
    flexGrow: 1,
    minHeight: 260,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.camera,
  },
  overlay: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
    pointerEvents: 'none',
  },
  // It has a ground of its own, since the picture behind it can be any colour.
  caption: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.camera,
    color: colors.onCamera,
  },
  foreign: { backgroundColor: colors.brass, color: colors.onBrass },
}));
