import { paints } from '@/constants/palette';

import { COAST, SUN_AND_CLOUDS } from './backdrops';
import { box, cloud, cypress, oval, petal, repeat, ripple, roof, type Layer } from './shapes';

const {
  white,
  cream,
  sand,
  sun,
  coral,
  pink,
  wood,
  cocoa,
  lime,
  leaf,
  pine,
  haze,
  slate,
  blue,
  navy,
} = paints;

export const wellness: Layer[] = [
  ...SUN_AND_CLOUDS,
  ...COAST,
  [leaf, petal(22, 160, -12, -78) + petal(26, 160, 40, -56) + petal(300, 160, 10, -72)],
  [pine, petal(22, 160, 18, -90) + petal(298, 160, -30, -62) + oval(196, 139, 36, 7)],
  [navy, oval(138, 122, 44, 16)],
  [slate, oval(139, 96, 33, 13)],
  [cream, oval(137, 74, 24, 11)],
  [wood, oval(139, 56, 15, 8)],
  [coral, petal(196, 137, -33, -14) + petal(196, 137, 33, -14)],
  [pink, petal(196, 137, -22, -31) + petal(196, 137, 22, -31)],
  [white, petal(196, 137, 0, -41)],
  [white, ripple(92, 148) + ripple(240, 112) + ripple(62, 106), 2],
];

export const activity: Layer[] = [
  [sun, oval(262, 46, 15)],
  [white, cloud(40, 40) + cloud(204, 66)],
  [haze, roof(60, 140, 150, 44) + roof(232, 140, 150, 62)],
  [slate, roof(-16, 140, 170, 76) + roof(160, 140, 140, 56)],
  [white, 'M69 64l22 20l-14-3l-8 8l-8-8l-14 3zM230 84l19 15l-12-2l-7 6l-7-6l-12 2z'],
  [lime, 'M0 130q70-18 150 2t170-8v36H0z'],
  [leaf, 'M0 152q90-16 170-4t150-6v18H0z'],
  [pine, repeat(3, 18, 19, (x) => roof(x, 150, 20, 36) + roof(x + 228, 148, 20, 32))],
  [cocoa, 'M149 98l5 16M171 98l-5 16', 1.6],
  [coral, 'M148 100c-52-40-26-82 12-82s64 42 12 82z'],
  [cream, 'M152 100c-28-40-16-82 8-82s36 42 8 82z'],
  [blue, 'M157 100c-10-40-8-82 3-82s13 42 3 82z'],
  [wood, box(150, 112, 20, 14, 3) + box(146, 98, 28, 4, 2)],
];

export const transport: Layer[] = [
  ...SUN_AND_CLOUDS,
  ...COAST,
  [pine, cypress(34, 126, 66) + cypress(56, 126, 44) + cypress(286, 126, 58)],
  [sand, box(0, 122, 320, 38)],
  [blue, box(122, 46, 36, 16, 3)],
  [wood, box(161, 51, 26, 11, 3)],
  [white, 'M98 98V76q0-15 15-15h86q17 0 22 37z' + repeat(6, 4, 56, (x) => box(x, 148, 30, 3))],
  [coral, 'M98 97h123q3 14 1 31H98z'],
  [
    navy,
    repeat(3, 106, 27, (x) => box(x, 70, 22, 20, 4)) +
      'M188 70h11q10 0 14 20h-25z' +
      oval(126, 128, 14) +
      oval(194, 128, 14),
  ],
  [cream, oval(126, 128, 6) + oval(194, 128, 6) + box(212, 122, 15, 7, 3) + box(93, 122, 15, 7, 3)],
  [sun, oval(218, 107, 4, 5) + box(106, 103, 96, 3)],
];
