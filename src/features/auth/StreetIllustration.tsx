import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';
import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

export const ILLUSTRATION_SIZE = { width: 390, height: 224 };
const GROUND_Y = 196;

/** The sky is blue in both themes, so the street keeps its colors. */
const PALETTE = {
  wall: LIGHT_COLORS.tint.primary,
  shadedWall: DARK_COLORS.navy,
  roof: DARK_COLORS.headerEnd,
  window: DARK_COLORS.primary,
  litWindow: DARK_COLORS.warning,
  foliage: DARK_COLORS.success,
};

interface HouseProps {
  x: number;
  columnCount: number;
  floorCount: number;
  roofShape: 'gable' | 'hip';
  wallColor: string;
  litWindowIndexes: number[];
}

function House({
  x,
  columnCount,
  floorCount,
  roofShape,
  wallColor,
  litWindowIndexes,
}: HouseProps): ReactElement {
  const width = columnCount * 18 + 10;
  const height = floorCount * 21 + 8;
  const doorIndex = columnCount * (floorCount - 1) + Math.floor(columnCount / 2);
  const roofPaths = {
    gable: `M-3 0L${width / 2} -25L${width + 3} 0ZM${width - 16} -8V-21h4V-8Z`,
    hip: `M-2 0L9 -15H${width - 9}L${width + 2} 0ZM17 -15v-6h4v6Z`,
  };
  return (
    <G transform={`translate(${x} ${GROUND_Y - height})`}>
      <Rect width={width} height={height} fill={wallColor} />
      <Path
        d={roofPaths[roofShape]}
        fill={PALETTE.roof}
        stroke={PALETTE.roof}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {Array.from({ length: columnCount * floorCount }, (_, index) => {
        const left = 9 + (index % columnCount) * 18;
        const top = 9 + Math.floor(index / columnCount) * 21;
        const fill = litWindowIndexes.includes(index) ? PALETTE.litWindow : PALETTE.window;
        return index === doorIndex ? (
          <Path key={index} d={`M${left - 1} ${height}v-14a6 6 0 0 1 12 0v14Z`} fill={PALETTE.roof} />
        ) : (
          <Rect
            key={index}
            transform={`translate(${left} ${top})`}
            width={10}
            height={12}
            rx={2}
            fill={fill}
          />
        );
      })}
    </G>
  );
}

function Tree({ x, radius }: { x: number; radius: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${GROUND_Y})`}>
      <Circle cy={-radius - 9} r={radius} fill={PALETTE.foliage} />
      <Path d={`M0 0V${-radius - 10}m0 7l5 -5`} stroke={PALETTE.roof} strokeWidth={2} strokeLinecap="round" />
    </G>
  );
}

function Checkpoint({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={15} fill={PALETTE.wall} opacity={0.18} />
      <Circle r={10.5} fill={PALETTE.foliage} />
      <Path
        d="M-4.5 0.3l3 3l6 -6.6"
        fill="none"
        stroke={PALETTE.roof}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

/** A street, and above it an inspection round with three of four houses done. It fills its parent. */
export function StreetIllustration(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const { width, height } = ILLUSTRATION_SIZE;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="xMidYMax slice">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.25" stopColor={colors.headerStart} />
          <Stop offset="1" stopColor={PALETTE.window} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      <Path
        d={`M0 ${GROUND_Y}V128l18 -13l18 13v14h44v-24h38v16h76v-30l22 -15l22 15v20h66V96h34v26h14l20 -16l18 14V${GROUND_Y}Z`}
        fill={PALETTE.roof}
        opacity={0.16}
      />
      <Path
        d="M0 110C30 110 40 99 66 99S130 92 166 82S215 50 251 50S300 58 324 76"
        fill="none"
        stroke={PALETTE.wall}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray="0.1 7"
        opacity={0.8}
      />
      <House
        x={34}
        columnCount={3}
        floorCount={2}
        roofShape="gable"
        wallColor={PALETTE.wall}
        litWindowIndexes={[2]}
      />
      <House
        x={124}
        columnCount={5}
        floorCount={3}
        roofShape="hip"
        wallColor={PALETTE.shadedWall}
        litWindowIndexes={[1, 8, 10]}
      />
      <House
        x={282}
        columnCount={4}
        floorCount={3}
        roofShape="hip"
        wallColor={PALETTE.shadedWall}
        litWindowIndexes={[3, 5]}
      />
      <House
        x={220}
        columnCount={3}
        floorCount={4}
        roofShape="gable"
        wallColor={PALETTE.wall}
        litWindowIndexes={[1, 3, 8]}
      />
      <Tree x={17} radius={10} />
      <Tree x={111} radius={15} />
      <Tree x={370} radius={13} />
      <Path d={`M0 ${GROUND_Y}H${width}V${height}H0Z`} fill={PALETTE.roof} />
      <Checkpoint x={66} y={99} />
      <Checkpoint x={166} y={82} />
      <Checkpoint x={251} y={50} />
      <Circle cx={324} cy={76} r={8} fill={colors.headerStart} stroke={PALETTE.wall} strokeWidth={2.5} />
    </Svg>
  );
}
