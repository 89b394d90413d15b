import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { fonts, space, useTheme } from '../../theme';
import type { Spot } from './globe';
import { PIN } from './PartnerPin';
import type { Box } from './placePins';
import type { PlotLayout } from './plotLayout';
import { usePartnerWords } from './usePartnerWords';

interface Props {
  layout: PlotLayout;
  box: Box;
}

const DASHED = { fill: 'none', strokeOpacity: 0.3, strokeDasharray: '4 4' };
const LABEL = { width: 42, height: 16 };

const upTo = (count: number) =>
  Array.from({ length: Math.floor(count) }, (_, index) => index + 1);

function Distance({ x, y, km }: Spot & { km: number }): ReactElement {
  const { colors } = useTheme();
  const { distance } = usePartnerWords();
  return (
    <G>
      <Rect
        {...LABEL}
        x={x - LABEL.width / 2}
        y={y - LABEL.height / 2}
        rx={LABEL.height / 2}
        fill={colors.accentTint}
      />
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
    </G>
  );
}

/** The first spot on a ring, going round from the east, that no pin hides. */
function labelSpot({ layout, box }: Props, radius: number): Spot | undefined {
  const tips = layout.pins.map(({ tip }) => tip);
  return upTo(24)
    .map((turn) => ((turn - 1) * Math.PI) / 12)
    .map((angle) => ({
      x: layout.centre.x + radius * Math.cos(angle),
      y: layout.centre.y + radius * Math.sin(angle),
    }))
    .find(
      ({ x, y }) =>
        Math.min(x, box.width - x) > LABEL.width / 2 + space.xs &&
        Math.min(y, box.height - y) > LABEL.height &&
        tips.every(
          (tip) =>
            Math.abs(tip.x - x) > (PIN.width + LABEL.width) / 2 ||
            Math.abs(tip.y - PIN.height / 2 - y) >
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

/** A dot at each partner's true place, and a line to a pin that had to step aside. */
export function PlaceDots({ layout }: Pick<Props, 'layout'>): ReactElement {
  const { colors } = useTheme();
  const lines = layout.pins.map(
    ({ tip, places: [{ x, y }] }) => `M${tip.x} ${tip.y - 1}L${x} ${y}`,
  );
  return (
    <G>
      <Path d={lines.join('')} stroke={colors.accent} strokeWidth={1.5} />
      {layout.pins
        .flatMap(({ places }) => places)
        .map(({ partner, x, y }) => (
          <Circle
            key={partner.id}
            cx={x}
            cy={y}
            r={3}
            fill={partner.freeSlots > 0 ? colors.accent : colors.outline}
            fillOpacity={0.55}
          />
        ))}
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
