import { paints } from '@/constants/palette';

import { HILLS, SUN_AND_CLOUDS } from './backdrops';
import {
  arch,
  box,
  cloud,
  cypress,
  oval,
  repeat,
  ripple,
  roof,
  scallop,
  type Layer,
} from './shapes';

const {
  white,
  cream,
  sand,
  sun,
  orange,
  coral,
  pink,
  wood,
  cocoa,
  lime,
  leaf,
  pine,
  sea,
  blue,
  navy,
} = paints;

export const accommodation: Layer[] = [
  ...SUN_AND_CLOUDS,
  ...HILLS,
  [sand, 'M150 136h20l20 24h-60z' + box(182, 34, 10, 20)],
  [cream, box(114, 62, 92, 75)],
  [coral, 'M104 65l22-25h68l22 25z'],
  [sea, repeat(3, 121, 28, (x) => box(x, 74, 22, 18, 1))],
  [
    navy,
    repeat(3, 127, 28, (x) => box(x, 74, 10, 18)) + arch(125, 106, 14, 19) + arch(181, 106, 14, 19),
  ],
  [blue, arch(149, 103, 22, 34)],
  [
    pine,
    cypress(96, 140, 74) +
      cypress(66, 132, 48) +
      cypress(262, 134, 56) +
      cypress(282, 130, 40) +
      oval(214, 128, 16, 13) +
      oval(206, 112, 10),
  ],
  [
    pink,
    oval(206, 108, 4) +
      oval(218, 122, 4) +
      oval(206, 126, 3.5) +
      oval(222, 133, 3) +
      oval(30, 144, 3) +
      oval(44, 150, 3),
  ],
];

export const shop: Layer[] = [
  [white, cloud(14, 28) + cloud(250, 24)],
  [pink, box(44, 48, 62, 94) + box(276, 62, 44, 80)],
  [sea, box(0, 66, 44, 76) + box(214, 52, 62, 90)],
  [sun, box(104, 28, 112, 114)],
  [coral, box(99, 22, 122, 9, 3) + box(40, 43, 64, 7) + box(216, 47, 64, 7)],
  [
    cream,
    repeat(
      2,
      55,
      26,
      (x) =>
        arch(x, 62, 14, 22) +
        arch(x, 102, 14, 22) +
        arch(x + 170, 66, 14, 22) +
        arch(x + 170, 104, 14, 22),
    ) +
      arch(14, 82, 16, 24) +
      arch(290, 80, 16, 24) +
      box(113, 80, 58, 50, 3) +
      box(132, 39, 56, 14, 7),
  ],
  [navy, box(179, 80, 28, 62) + box(144, 44, 32, 4, 2)],
  [white, repeat(3, 115, 36, (x) => scallop(x, 60, 18, 30))],
  [blue, repeat(4, 97, 36, (x) => scallop(x, 60, 18, 30))],
  [coral, 'M122 108h20l2 22h-24z' + oval(185, 116, 2)],
  [leaf, 'M149 114h14l2 16h-18z'],
  [cocoa, 'M127 110c0-13 10-13 10 0M153 115c0-8 6-8 6 0', 1.6],
  [sand, box(0, 141, 320, 19)],
];

export const other: Layer[] = [
  ...SUN_AND_CLOUDS,
  ...HILLS,
  [sand, 'M176 160q56-16 50-32l14-1q26 18-2 33z'],
  [cocoa, box(155, 30, 9, 116, 3)],
  [coral, 'M126 40h62l13 12l-13 12h-62z'],
  [blue, 'M192 69v24h-66l-13-12l13-12z'],
  [sun, 'M132 98h56l13 11l-13 11h-56z'],
  [white, 'M138 52h40M134 81h46M144 109h32', 4],
  [
    pine,
    cypress(48, 134, 58) +
      cypress(70, 130, 40) +
      cypress(284, 130, 50) +
      oval(148, 145, 14, 9) +
      oval(168, 146, 12, 8),
  ],
  [pink, oval(144, 142, 3) + oval(168, 144, 3) + oval(104, 142, 3) + oval(92, 150, 3)],
];

/** A hill town by the sea. The sea runs far to the left, to fill a banner of any width. */
export const panorama: Layer[] = [
  [sun, oval(206, 92, 24)],
  [white, cloud(214, 38)],
  [lime, 'M176 146q34-34 76-40t68-6v46z'],
  [cream, box(262, 54, 16, 58) + box(216, 106, 24, 26)],
  [pink, box(238, 86, 26, 40)],
  [orange, box(278, 80, 28, 40)],
  [white, box(258, 106, 32, 28)],
  [
    coral,
    roof(259, 55, 22, 17) +
      roof(235, 87, 32, 12) +
      roof(275, 81, 34, 12) +
      roof(213, 107, 30, 11) +
      roof(254, 107, 40, 13),
  ],
  [
    navy,
    arch(267, 61, 6, 11) +
      arch(243, 93, 5, 9) +
      arch(252, 93, 5, 9) +
      arch(285, 87, 5, 9) +
      arch(295, 87, 5, 9) +
      arch(225, 113, 6, 10) +
      arch(264, 113, 6, 10) +
      arch(278, 113, 6, 10),
  ],
  [leaf, 'M186 148q34-24 70-18t64-12v30z'],
  [pine, cypress(310, 128, 48) + cypress(298, 132, 30) + cypress(247, 136, 26)],
  [sea, `M-1280 144${'q10 -6 20 0t20 0'.repeat(40)}v16H-1280z`],
  [wood, 'M146 139h28l-6 7h-17z'],
  [white, 'M160 137v-25l14 25zM148 137l10-17v17z'],
  [white, ripple(204, 153) + ripple(272, 154), 1.5],
];
