import type { Role } from '@ospiva/contract';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { MARK } from '@/constants/mark';
import { colors, paints } from '@/constants/theme';

import { Layers } from './scenes/scene';
import { box, cloud, cypress, oval, ripple, type Layer } from './scenes/shapes';

const { primary, primaryDeep, primaryPale, page } = colors;
const { sun, coral, leaf } = paints;
const AWNING_STRIPES = [0, 1, 2, 3, 4];

/** Each figure stands on the bottom edge of an 80-unit square. */
const FIGURES: Record<Role, ReactNode> = {
  customer: (
    <>
      <Path
        d="M31 26V12a4 4 0 0 1 4-4h10a4 4 0 0 1 4 4v14"
        fill="none"
        stroke={primaryDeep}
        strokeWidth={4}
      />
      <Circle cx={28} cy={75} r={5} fill={primaryDeep} />
      <Circle cx={52} cy={75} r={5} fill={primaryDeep} />
      <Rect x={17} y={24} width={46} height={50} rx={10} fill={sun} />
      <Path
        d="M30 35v28M40 35v28M50 35v28"
        stroke={page}
        strokeOpacity={0.6}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d="M52 22l9 2 9 13-9 6-9-13z" fill={primary} />
      <Circle cx={56.5} cy={28} r={1.6} fill={page} />
    </>
  ),
  accommodation: (
    <>
      <Rect x={54} y={6} width={8} height={16} rx={1} fill={primaryDeep} />
      <Rect
        x={11}
        y={26}
        width={58}
        height={54}
        fill={page}
        stroke={primaryPale}
        strokeWidth={1.5}
      />
      <Path
        d="M6 28L40 5l34 23z"
        fill={coral}
        stroke={coral}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path d="M19 37h10v11H19zM35 37h10v11H35zM19 58h10v11H19z" fill={primaryPale} />
      <Rect x={51} y={37} width={10} height={11} fill={sun} />
      <Path d="M41 80V65a9 9 0 0 1 18 0v15z" fill={primary} />
      <Circle cx={54.5} cy={70} r={1.3} fill={page} />
      <Path d="M1 80a9 9 0 0 1 9-12 8 8 0 0 1 10 12z" fill={leaf} />
    </>
  ),
  merchant: (
    <>
      <Rect
        x={9}
        y={30}
        width={62}
        height={50}
        fill={page}
        stroke={primaryPale}
        strokeWidth={1.5}
      />
      <Rect x={9} y={12} width={62} height={14} rx={4} fill={primaryDeep} />
      {AWNING_STRIPES.map((stripe) => (
        <Path
          key={stripe}
          d={`M${5 + stripe * 14} 23h14v14a7 7 0 0 1-14 0z`}
          fill={stripe % 2 ? primaryPale : primary}
        />
      ))}
      <Rect x={16} y={51} width={27} height={19} rx={2} fill={primaryPale} />
      <Circle cx={24} cy={65} r={4} fill={coral} />
      <Circle cx={34} cy={64} r={5} fill={sun} />
      <Rect x={49} y={51} width={15} height={29} rx={2} fill={primary} />
    </>
  ),
};

const GROUNDS: Record<Role, string> = {
  customer: paints.sky,
  accommodation: paints.mint,
  merchant: paints.peach,
};

export function RolePicture({ of }: { of: Role }): ReactNode {
  return (
    <Svg aria-hidden width={76} height={76} viewBox="-16 -18 112 112">
      <Rect x={-16} y={-18} width={112} height={112} rx={26} fill={GROUNDS[of]} />
      {FIGURES[of]}
    </Svg>
  );
}

/** It runs far past the picture's edges, to fill a frame of any shape. */
const PROMENADE: Layer[] = [
  [paints.peach, box(-400, -400, 1120, 620)],
  [sun, oval(166, 142, 38)],
  [page, cloud(18, 44) + cloud(258, 30) + cloud(-70, 84) + cloud(346, 76)],
  [paints.haze, 'M-400 144v-30q300-30 400-6t110 36zM230 144q50-40 110-34t380 4v30z'],
  [paints.sea, box(-400, 143, 1120, 60)],
  [page, ripple(138, 153) + ripple(176, 160) + ripple(-44, 166) + ripple(336, 170), 2],
  [paints.sand, box(-400, 190, 1120, 30)],
  [paints.pine, cypress(10, 206, 76) + cypress(312, 206, 62)],
];

/** A voucher on its way from a guesthouse to a shop. */
export function StreetPicture(): ReactNode {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 320 220"
      preserveAspectRatio="xMidYMax meet"
    >
      <Layers of={PROMENADE} />
      <Path
        d="M92 84C120 30 210 30 246 104"
        fill="none"
        stroke={primary}
        strokeWidth={2.5}
        strokeDasharray="0.5 8"
        strokeLinecap="round"
      />
      <G transform="translate(132 8) scale(1.7) rotate(8 24 24)">
        <Path d={MARK.doorway} fill={primary} />
        <Path
          d={MARK.percent}
          fill={page}
          stroke={page}
          strokeWidth={MARK.percentWidth}
          strokeLinecap="round"
        />
      </G>
      <G transform="translate(10 86) scale(1.5)">{FIGURES.accommodation}</G>
      <G transform="translate(138 154) scale(0.65)">{FIGURES.customer}</G>
      <G transform="translate(198 94) scale(1.4)">{FIGURES.merchant}</G>
    </Svg>
  );
}
