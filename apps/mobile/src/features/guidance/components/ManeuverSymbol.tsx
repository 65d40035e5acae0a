import { getManeuver, type GuidanceInstruction, type Maneuver } from '@fernmile/guidance-engine';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Icon } from '../../../shared/components';
import { usePalette } from '../../../shared/design';

/** Paths are in a 48 by 48 box, and the user enters from the bottom. */
interface ArrowShape {
  shaftPath: string;
  head: { x: number; y: number; angleDeg: number };
  /** The way not to take. */
  branchPath?: string;
}

const HEAD_PATH = 'M-9.5 0L0 -12L9.5 0Z';
const STRAIGHT: ArrowShape = { shaftPath: 'M24 44V15', head: { x: 24, y: 15, angleDeg: 0 } };
const TURN: ArrowShape = {
  shaftPath: 'M11 44V26Q11 16 21 16H32',
  head: { x: 32, y: 16, angleDeg: 90 },
};
const SLIGHT: ArrowShape = {
  shaftPath: 'M16 44V31Q16 26 20 22L29 13',
  head: { x: 29, y: 13, angleDeg: 45 },
};
const SHARP: ArrowShape = {
  shaftPath: 'M11 44V13Q11 4 18 11L33 26',
  head: { x: 33, y: 26, angleDeg: 135 },
};
const KEEP: ArrowShape = {
  shaftPath: 'M22 44V33Q22 28 25 24L33 13',
  head: { x: 33, y: 13, angleDeg: 36 },
  branchPath: 'M22 33Q22 28 19 24L8 9',
};
const U_TURN: ArrowShape = {
  shaftPath: 'M37 44V18A11.5 11.5 0 0 0 14 18V28',
  head: { x: 14, y: 28, angleDeg: 180 },
};

/** Left turns mirror the right ones. */
const ARROW_SHAPES: Record<Exclude<Maneuver, 'arrive'>, ArrowShape> = {
  straight: STRAIGHT,
  left: TURN,
  right: TURN,
  slight_left: SLIGHT,
  slight_right: SLIGHT,
  sharp_left: SHARP,
  sharp_right: SHARP,
  keep_left: KEEP,
  keep_right: KEEP,
  u_turn: U_TURN,
};
/** A larger angle would draw the exit over the entry. */
const MAX_ROUNDABOUT_EXIT_DEG = 125;

function Arrow({ shape, color }: { shape: ArrowShape; color: string }): ReactNode {
  const { x, y, angleDeg } = shape.head;
  return (
    <>
      {shape.branchPath && <Path d={shape.branchPath} strokeWidth={7} opacity={0.4} />}
      <Path d={shape.shaftPath} strokeWidth={7} />
      <Path
        d={HEAD_PATH}
        fill={color}
        strokeWidth={2}
        transform={`translate(${x} ${y}) rotate(${angleDeg})`}
      />
    </>
  );
}

/** The ring has no direction, because that depends on the side of the road that traffic keeps to. */
function Roundabout({ exitAngleDeg, color }: { exitAngleDeg: number; color: string }): ReactNode {
  return (
    <>
      <Circle cx={24} cy={25} r={8} strokeWidth={5} />
      <Path d="M24 45V34" strokeWidth={5} />
      <G transform={`rotate(${Math.min(exitAngleDeg, MAX_ROUNDABOUT_EXIT_DEG)} 24 25)`}>
        <Path d="M24 16V10" strokeWidth={5} />
        <Path d="M17 10L24 2L31 10Z" fill={color} strokeWidth={2} />
      </G>
    </>
  );
}

/** Bolder than the icon font's arrows, and with shapes for sharp turns, forks and roundabouts. */
export function ManeuverSymbol({
  instruction,
  size,
}: {
  instruction: GuidanceInstruction;
  size: number;
}): ReactNode {
  const color = usePalette().onHeader;
  const maneuver = getManeuver(instruction);
  if (maneuver === 'arrive') return <Icon name="flag-checkered" size={size} color="onHeader" />;
  const shape = ARROW_SHAPES[maneuver];
  const isRoundabout = instruction.isRoundabout || instruction.roundaboutExit !== undefined;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <G
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={maneuver.endsWith('left') ? 'translate(48 0) scale(-1 1)' : 'scale(1)'}
      >
        {isRoundabout ? (
          <Roundabout exitAngleDeg={shape.head.angleDeg} color={color} />
        ) : (
          <Arrow shape={shape} color={color} />
        )}
      </G>
    </Svg>
  );
}
