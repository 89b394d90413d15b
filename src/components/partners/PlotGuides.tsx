import type { ReactElement } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';
import { fonts, space, useTheme } from '../../theme';
import type { Spot } from './globe';
import { PIN } from './PartnerPin';
import type { Box, PlotLayout } from './plotLayout';
import { usePartnerWords } from './usePartnerWords';

interface Props {
  layout: PlotLayout;
  box: Box;
}

const DASHED = { fill: 'none', strokeOpacity: 0.3, strokeDasharray: '4 4' };
const LABEL = { width: 44, height: 14 };

const upTo = (count: number) =>
  Array.from({ length: Math.floor(count) }, (_, index) => index + 1);

function Distance({ x, y, km }: Spot & { km: number }): ReactElement {
  const { colors } = useTheme();
  const { distance } = usePartnerWords();
  return (
    <Text
      x={x}
      y={y + 4}
      fill={colors.accent}
      fontFamily={fonts.medium}
      fontSize={12}
      textAnchor="middle"
    >
      {distance(km)}
    </Text>
  );
}

/** The first spot just outside a ring, going round from the east, that no pin hides. */
function labelSpot({ layout, box }: Props, radius: number): Spot | undefined {
  const places = layout.clusters.flat();
  return upTo(24)
    .map((turn) => ((turn - 1) * Math.PI) / 12)
    .map((angle) => ({
      x: layout.centre.x + (radius + LABEL.width / 2) * Math.cos(angle),
      y: layout.centre.y + (radius + LABEL.height) * Math.sin(angle),
    }))
    .find(
      ({ x, y }) =>
        Math.min(x, box.width - x) > LABEL.width / 2 + space.xs &&
        Math.min(y, box.height - y) > LABEL.height &&
        places.every(
          (place) =>
            Math.abs(place.x - x) > (PIN.width + LABEL.width) / 2 ||
            Math.abs(place.y - PIN.height / 2 - y) >
              (PIN.height + LABEL.height) / 2,
        ),
    );
}

/** The user's dot, in rings that tell how far away each pin is. */
export function DistanceRings({ layout, box }: Props): ReactElement {
  const { colors } = useTheme();
  const { centre, step } = layout;
  const around = { cx: centre.x, cy: centre.y };
  return (
    <G>
      {upTo(Math.hypot(box.width, box.height) / step.length).map((ring) => {
        const label = labelSpot({ layout, box }, ring * step.length);
        return (
          <G key={ring}>
            <Circle
              {...around}
              {...DASHED}
              r={ring * step.length}
              stroke={colors.accent}
            />
            {label && <Distance {...label} km={ring * step.km} />}
          </G>
        );
      })}
      <Circle {...around} r={16} fill={colors.you} fillOpacity={0.16} />
      <Circle
        {...around}
        r={7.5}
        fill={colors.you}
        stroke={colors.card}
        strokeWidth={3}
      />
    </G>
  );
}

/** A city has no one place to measure from, so it gets a grid and a scale bar. */
export function ScaleGrid({ layout: { step }, box }: Props): ReactElement {
  const { colors } = useTheme();
  const left = space.md;
  const bottom = box.height - space.md;
  const lines = [
    ...upTo(box.width / step.length).map(
      (line) => `M${left + line * step.length} 0V${box.height}`,
    ),
    ...upTo(box.height / step.length).map(
      (line) => `M0 ${bottom - line * step.length}H${box.width}`,
    ),
  ];
  return (
    <G>
      <Path {...DASHED} d={lines.join('')} stroke={colors.accent} />
      <Path
        d={`M${left} ${bottom - 4}v4h${step.length}v-4`}
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.5}
      />
      <Distance x={left + step.length / 2} y={bottom - 11} km={step.km} />
    </G>
  );
}
