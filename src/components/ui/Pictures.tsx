import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

/** The brass door with its keyhole, 28 by 38. */
function Door({ transform }: { transform: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Path
        d="M0 14a14 14 0 0 1 28 0v22a2 2 0 0 1-2 2H2a2 2 0 0 1-2-2z"
        fill={colors.brass}
      />
      <Circle cx={14} cy={16} r={5} fill={colors.brand} />
      <Path d="M12 19h4l2 11h-8z" fill={colors.brand} />
    </G>
  );
}

export function Mark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={colors.brand} />
      <Door transform="translate(18 13)" />
    </Svg>
  );
}

const AWNING_STRIPES = [0, 1, 2, 3, 4];

export function ShopIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={172} height={160} viewBox="0 0 172 160">
      <Circle cx={86} cy={80} r={80} fill={colors.accentTint} />
      <G
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect x={28} y={50} width={116} height={86} fill={colors.card} />
        {AWNING_STRIPES.map((stripe) => (
          <Path
            key={stripe}
            d={`M${21 + stripe * 26} 34h26v22a13 13 0 0 1-26 0z`}
            fill={stripe % 2 ? colors.card : colors.accent}
          />
        ))}
        <Rect
          x={42}
          y={86}
          width={40}
          height={30}
          rx={3}
          fill={colors.accentTint}
        />
        <Path d="M4 136h164" />
      </G>
      <Door transform="translate(96 87) scale(1.25)" />
    </Svg>
  );
}
