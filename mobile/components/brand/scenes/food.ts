import { paints } from '@/constants/palette';

import { COAST, HILLS, SUN_AND_CLOUDS } from './backdrops';
import { box, oval, petal, repeat, scallop, type Layer } from './shapes';

const { white, cream, sand, sun, orange, coral, wine, wood, cocoa, leaf, pine, blue } = paints;

export const restaurant: Layer[] = [
  ...SUN_AND_CLOUDS,
  ...COAST,
  [coral, box(0, 116, 320, 44)],
  [
    paints.pink,
    repeat(12, 2, 28, (x) => box(x, 116, 8, 44)) + box(0, 128, 320, 6) + box(0, 148, 320, 6),
  ],
  [pine, 'M94 122V76q0-10 8-16V36h9v24q8 6 8 16v46z'],
  [cream, box(94, 82, 25, 22) + 'M246 76h24q4 28-10 32v16l9 4h-22l9-4v-16q-14-4-10-32z'],
  [wine, box(101, 32, 11, 14, 2) + oval(106.5, 93, 5) + 'M248 88h20q0 17-10 17t-10-17z'],
  [blue, oval(168, 129, 62, 17)],
  [white, oval(168, 126, 60, 15)],
  [sun, 'M128 124c0-54 80-54 80 0q-40 14-80 0z'],
  [orange, 'M138 122c2-36 58-36 60 0M149 124c2-24 36-24 38 0M160 125c2-11 14-11 16 0', 2.5],
  [coral, oval(168, 87, 19, 9) + oval(158, 94, 7) + oval(177, 94, 8, 6)],
  [pine, petal(168, 82, -14, -12) + petal(168, 82, 16, -14)],
  [wood, oval(44, 122, 27, 13)],
  [sand, 'M30 120l5-6M42 121l5-7M54 121l4-6', 3],
];

export const cafe: Layer[] = [
  ...COAST,
  [white, repeat(5, 16, 64, (x) => scallop(x, 0, 32, 34)) + 'M46 92V66l16 26zM36 95h30l-5 6H41z'],
  [coral, repeat(6, -16, 64, (x) => scallop(x, 0, 32, 34))],
  [sand, box(0, 120, 320, 40)],
  [blue, oval(158, 136, 58, 11)],
  [white, 'M194 90c30-6 26 30-6 28', 7],
  [white, 'M116 80h84c0 34-14 55-42 55s-42-21-42-55z' + oval(158, 80, 42, 10)],
  [cocoa, oval(158, 80, 36, 7)],
  [sun, 'M119 101q39 12 78 0l-4 11q-35 11-70 0z'],
  [wood, 'M146 63c-8-8 7-11 0-20M168 63c-8-8 7-11 0-20', 3.5],
  [sand, oval(158, 80, 13, 3)],
  [
    orange,
    'M244 138c-2-36 62-36 60 0q-8 2-13-7q-17 5-34 0q-5 9-13 7z' +
      oval(44, 130, 13) +
      oval(66, 136, 10),
  ],
  [wood, 'M258 118l6 12M274 112v19M290 118l-6 12', 2],
  [pine, petal(44, 118, 16, -9)],
];

export const grocery: Layer[] = [
  ...SUN_AND_CLOUDS,
  ...HILLS,
  [cocoa, box(37, 96, 6, 38) + box(279, 100, 6, 34) + box(108, 100, 104, 44)],
  [pine, oval(40, 88, 24) + oval(282, 92, 22) + petal(150, 90, -16, -50) + petal(152, 90, 26, -48)],
  [leaf, petal(152, 92, 3, -60)],
  [wood, 'M128 104L108 52', 18],
  [cream, 'M106 62l9-5M111 74l9-5M116 86l9-5', 2.5],
  [
    sun,
    oval(194, 88, 17, 14) +
      oval(210, 84, 4) +
      oval(274, 86, 4) +
      oval(292, 92, 4) +
      oval(280, 102, 4),
  ],
  [orange, oval(168, 88, 17) + oval(30, 82, 4) + oval(50, 80, 4) + oval(42, 98, 4)],
  [coral, oval(140, 95, 15)],
  [pine, petal(140, 84, -9, -4) + petal(140, 84, 9, -5) + petal(170, 73, 14, -8)],
  [sand, repeat(3, 100, 16, (y) => box(102, y, 116, 13, 2))],
  [wood, box(108, 100, 8, 47) + box(204, 100, 8, 47)],
];
