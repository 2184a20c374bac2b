import { around, scatter, WHOLE } from './draw';
import {
  arch,
  box,
  cloud,
  cypress,
  oval,
  petal,
  repeat,
  ripple,
  roof,
  type Layer,
} from '../../../mobile/components/brand/scenes/shapes';

export const cliffTown: Layer[] = [
  ['#F58A6B #FFE2A8', WHOLE],
  ['#FFF4CF', oval(250, 76, 26)],
  ['#D98A8F #F3B79B', 'M0 96q50-22 110-4t110-2t100 4v66H0z'],
  ['#E9A45E #9C5440', 'M58 140l12-56h178l14 56z'],
  ['#B9714A', repeat(9, 82, 19, (x) => `M${x} ${92 + (x % 9)}v${14 + (x % 13)}`), 2],
  [
    '#FFE3B3 #F5BE82',
    repeat(9, 74, 19, (x) => box(x, 62 + (x % 11), 18, 23 - (x % 11))) + box(104, 38, 11, 46),
  ],
  ['#B5452F', repeat(9, 74, 19, (x) => roof(x - 2, 63 + (x % 11), 22, 7)) + roof(102, 39, 15, 8)],
  [
    '#FFFBEF #FFE0AE',
    box(146, 44, 44, 41) + roof(155, 45, 26, 18) + repeat(4, 144, 14, (x) => roof(x, 56, 6, 34)),
  ],
  [
    '#6B3440',
    oval(168, 52, 5) +
      repeat(3, 150, 14, (x) => arch(x, 68, 8, 17)) +
      repeat(4, 80, 18, (x) => arch(x, 76, 4, 6)) +
      repeat(3, 196, 18, (x) => arch(x, 76, 4, 6)) +
      arch(107.5, 43, 4, 8),
  ],
  ['#5B7A4A #23452F', 'M0 124q60-14 130 8t190-12v40H0z'],
  ['#1D3B2C', scatter(11, [14, 140, 296, 20], (x, y) => cypress(x, y, 30))],
];

export const terrace: Layer[] = [
  ['#5DB2F0 #EAF7FF', WHOLE],
  ['#FFFFFF', cloud(30, 46) + cloud(236, 30)],
  ['#93B7DA #CFE4E8', 'M0 88q60-26 130-4t190-8v84H0z'],
  ['#8CC084 #4E9468', 'M0 108q90-18 170 0t150-8v60H0z'],
  [
    '#1B2A52',
    scatter(
      4,
      [104, 26, 130, 50],
      (x, y) =>
        petal(x, y, -20, -12) +
        petal(x, y, 22, -8) +
        petal(x + 2, y - 7, -5, 17) +
        `M${x - 1} ${y + 4}l3 17l-5-9l-9 7z`,
    ),
  ],
  ['#FFF6E4 #E9CFA6', repeat(17, 0, 20, (x) => oval(x, 140, 6, 10) + box(x - 2.5, 118, 5, 36))],
  ['#FFFBF0', box(0, 112, 320, 8) + box(0, 152, 320, 8)],
  ['#D9703F #A84A2A', repeat(2, 44, 200, (x) => `M${x} 92h32l-5 20h-22z`)],
  [
    '#2F7D4F',
    repeat(2, 42, 200, (left) => scatter(14, [left, 76, 36, 16], (x, y) => oval(x, y, 6))),
  ],
  [
    '#EE3F4D',
    repeat(2, 43, 200, (left) => scatter(9, [left, 71, 36, 19], (x, y) => oval(x, y, 3.4))),
  ],
];

export const vineyard: Layer[] = [
  ['#A9DCE8 #FFF3C4', box(0, 0, 320, 100)],
  ['#FFFDF0', oval(62, 50, 18)],
  ['#B4C9A0', 'M0 80q60-22 140 0t180-14v94H0z'],
  ['#EBCB62 #B98B3C', 'M0 104q160-44 320-4v60H0z'],
  [
    '#6FA33F #27602F',
    repeat(
      11,
      -5,
      1,
      (row) => `M${158 + row * 22} ${96 + row * row * 0.5}h7L${172 + row * 54} 160h-26z`,
    ),
  ],
  ['#FFEBC7 #EFC48C', box(136, 60, 56, 28) + box(152, 42, 22, 20)],
  ['#C5532F', roof(148, 43, 30, 10) + 'M132 61l8-8h12v8zM174 53h14l8 8h-22z'],
  [
    '#5B3A26',
    repeat(3, 143, 17, (x) => arch(x, 70, 8, 13)) + arch(160, 48, 6, 9) + box(228, 66, 6, 24),
  ],
  [
    '#4C8A3F #1F5230',
    scatter(12, [210, 42, 44, 24], (x, y) => oval(x, y, 11)) +
      repeat(3, 98, 13, (x) => cypress(x, 88, x / 3)),
  ],
];

export const bridge: Layer[] = [
  ['#2C2E7A #F9906B', box(0, 0, 320, 118)],
  ['#FFF3D0', scatter(18, [6, 4, 310, 34], (x, y) => oval(x, y, 0.6))],
  [
    '#5A3670 #7C3F66',
    repeat(12, 0, 27, (x) => box(x, 52 + (x % 17), 27, 70) + roof(x - 2, 53 + (x % 17), 30, 9)),
  ],
  [
    '#FFD36B',
    repeat(12, 0, 27, (x) => arch(x + 6, 59 + (x % 17), 4, 7) + arch(x + 16, 59 + (x % 17), 4, 7)),
  ],
  ['#F08A68 #23286B', box(0, 116, 320, 44)],
  [
    '#F6B775 #B4593F',
    'M0 96q160-28 320 0v44h-14a36 32 0 0 0-72 0h-22a52 44 0 0 0-104 0H86a36 32 0 0 0-72 0H0z',
  ],
  ['#FFDFAE', 'M0 96q160-28 320 0', 4],
  [
    '#FFD98A',
    scatter(16, [10, 143, 300, 15], (x, y) => `M${x} ${y}h12`) +
      scatter(6, [128, 121, 54, 20], (x, y) => `M${x} ${y}h14`),
    1.3,
  ],
  ['#1D1B4B', 'M0 14q160 52 320 0', 1],
  ['#FFD36B55', repeat(11, 10, 30, (x) => oval(x, 43 - (x - 160) ** 2 / 985, 7))],
  ['#FFF2B8', repeat(11, 10, 30, (x) => oval(x, 43 - (x - 160) ** 2 / 985, 3))],
];

export const bicycle: Layer[] = [
  ['#7CCBF2 #F2FBF4', box(0, 0, 320, 110)],
  ['#FFFFFF', cloud(34, 34) + cloud(240, 42)],
  ['#9CCBA0', 'M0 90q80-26 170-4t150-10v84H0z'],
  ['#CBDD6A #4C9A45', 'M0 104q150-18 320 4v52H0z'],
  ['#FFFFFF', repeat(2, 118, 84, (x) => around(14, 27, (dx, dy) => `M${x} 110l${dx} ${dy}`)), 0.7],
  ['#1E2A44', oval(118, 110, 28) + oval(202, 110, 28) + 'M133 60h17M187 60l-2-9q-6-3-14 1', 4],
  ['#067A78', 'M118 110l27-38h45l-34 38zM156 110l-14-47M187 60l15 50', 4.5],
  ['#E2A85C #B57434', 'M193 56h28l-4 20h-21z'],
  ['#2E7D3C', scatter(46, [0, 126, 320, 34], (x, y) => `M${x} ${y}v12`), 1],
  [
    '#F0402F',
    scatter(46, [0, 126, 320, 34], (x, y) => oval(x, y, 4, 3)) +
      scatter(9, [196, 47, 24, 9], (x, y) => oval(x, y, 4)),
  ],
  ['#3B1420', scatter(46, [0, 126, 320, 34], (x, y) => oval(x, y, 1))],
];

export const springs: Layer[] = [
  ['#DDF3E4 #8CC7B0', WHOLE],
  ['#86BFA6', repeat(13, -10, 26, (x) => roof(x, 90, 44, 62 + (x % 17)))],
  [
    '#3E8C73 #17503F',
    repeat(10, -20, 36, (x) => roof(x, 110, 52, 66 + (x % 23))) + box(0, 108, 320, 52),
  ],
  ...[0, 1, 2].flatMap((step): Layer[] => {
    const [y, reach] = [76 + step * 34, 58 + step * 62];
    return [
      [
        '#FFF8E8 #D9C29B',
        oval(160, y + 2, reach + 5, 13 + step * 5) + box(155 - reach, y, 2 * reach + 10, 34, 8),
      ],
      ['#9DF0E6 #1FB2C4', oval(160, y, reach, 10 + step * 5)],
    ];
  }),
  ['#E8FFFDDD', repeat(5, 146, 7, (x) => `M${x} 85v20M${x - 56} 122v20M${x + 58} 122v20`), 3.5],
  [
    '#FFFFFFBB',
    repeat(3, 136, 24, (x) => `M${x} 66c-9-10 8-16 0-28`) +
      ripple(148, 146) +
      ripple(30, 148) +
      ripple(264, 146),
    2.5,
  ],
];
