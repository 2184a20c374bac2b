import { around, scatter, WHOLE } from './draw';
import {
  arch,
  box,
  oval,
  petal,
  repeat,
  type Layer,
} from '../../../mobile/components/brand/scenes/shapes';

function blossoms(x: number, y: number): string {
  return repeat(9, 0, 1, (step) =>
    oval(x + (step % 2 ? 1 : -1) * (3 - step / 3), y + step * 3.4, 4.6 - step * 0.38),
  );
}

export const wisteria: Layer[] = [
  ['#F2B765 #FCE0A6', WHOLE],
  ['#FFF3D6', arch(128, 54, 64, 96) + box(0, 148, 320, 12)],
  ['#1F8A8A #11585F', arch(135, 61, 50, 88) + repeat(2, 30, 204, (x) => box(x, 72, 56, 44, 2))],
  ['#24324F #4A6490', repeat(2, 45, 204, (x) => box(x, 72, 26, 44)) + box(159.3, 61, 1.4, 88)],
  [
    '#FFF3D6',
    repeat(2, 58, 204, (x) => `M${x} 73v43m-12-24h24m-42 25h60`) + 'M154 112v4M166 112v4',
    2,
  ],
  ['#D2693C #A04528', repeat(2, 98, 102, (x) => `M${x} 132h22l-4 20h-14z`)],
  [
    '#6FB257 #2B6E3F',
    scatter(110, [0, -6, 320, 26], (x, y) => petal(x, y, 12, 10)) +
      oval(109, 120, 14) +
      oval(211, 120, 14),
  ],
  ['#6C46C4 #9C7BE6', scatter(30, [4, 10, 316, 26], blossoms)],
  ['#A98BF0 #E2D2FF', scatter(26, [12, 4, 310, 24], blossoms)],
];

export const cappuccino: Layer[] = [
  ['#1C8C8C #0D5D68', WHOLE],
  [
    '#FFFFFF22',
    repeat(9, 0, 40, (x) =>
      repeat(5, 0, 40, (y) => around(4, 18, (dx, dy) => petal(x, y, dx, dy))),
    ),
  ],
  ['#00202A44', oval(165, 86, 62) + oval(44, 124, 46) + oval(280, 44, 30)],
  ['#FFFFFF #E9E2D6', oval(160, 80, 62) + oval(40, 119, 46) + oval(276, 40, 30)],
  ['#D8CDBB', oval(162, 83, 46) + box(198, 75, 30, 15, 7) + oval(277, 42, 19)],
  ['#FFFFFF', oval(160, 80, 45) + box(198, 72, 30, 14, 7) + oval(276, 40, 18)],
  ['#8A4A24 #C98646', oval(160, 80, 39) + oval(276, 40, 14)],
  ['#FFF3DE', 'M160 106c-42-26-20-58 0-38c20-20 42 12 0 38z'],
  ['#D9A468', 'M160 95c-23-15-12-30 0-17c12-13 23 2 0 17', 1.5],
  ['#F2BC63 #D48A35', around(3, 20, (dx, dy) => oval(42 + dx, 117 + dy, 16))],
  ['#C42B45', around(3, 20, (dx, dy) => oval(42 + dx, 117 + dy, 6))],
  ['#4A2412', scatter(9, [240, 104, 64, 44], (x, y) => petal(x, y, 10, (x % 14) - 7))],
];

function plate(x: number, y: number, radius: number, glaze: string): Layer[] {
  return [
    ['#00103A44', oval(x + 2, y + 4, radius)],
    ['#FFFDF5 #F4E9D0', oval(x, y, radius)],
    [glaze, oval(x, y, radius * 0.93) + oval(x, y, radius * 0.62), radius / 16],
    ['#1746B0', around(16, radius * 0.78, (dx, dy) => oval(x + dx, y + dy, radius / 14))],
    [glaze, around(8, radius * 0.54, (dx, dy) => petal(x, y, dx, dy))],
    ['#1746B0', oval(x, y, radius / 7)],
  ];
}

export const majolica: Layer[] = [
  ['#2A62D6 #14348A', WHOLE],
  ...plate(160, 80, 60, '#F5B120'),
  ...plate(52, 42, 36, '#2E9C6A'),
  ...plate(56, 126, 30, '#E4572E'),
  ...plate(264, 32, 28, '#E4572E'),
  ...plate(272, 114, 40, '#2E9C6A'),
];

function barrel(x: number, y: number): Layer[] {
  return [
    ['#3A2226', oval(x, y, 30)],
    ['#E0A05A #A2602F', oval(x, y, 26)],
    ['#7C4524', `${oval(x, y, 22)}M${x} ${y - 22}v44m-11-41v38m22-38v38`, 1],
    ['#3A2226', oval(x, y + 11, 3)],
  ];
}

function bottle(x: number, y: number): string {
  return box(x, y - 26, 11, 26, 4) + box(x + 3.5, y - 38, 4, 16, 1);
}

/** The same shape at each place on the cellar's four shelves. */
function shelved(shape: (x: number, y: number) => string): string {
  return repeat(2, 8, 248, (left) => repeat(4, left, 15, (x) => shape(x, 66) + shape(x, 124)));
}

export const cellar: Layer[] = [
  ['#8E2444 #4A1230', WHOLE],
  ['#C2603F', arch(74, 4, 172, 156)],
  ['#FFDD94 #E58C4A', arch(82, 12, 156, 148)],
  ['#3A1626', box(0, 146, 320, 14)],
  ...barrel(129, 117),
  ...barrel(191, 117),
  ...barrel(160, 65),
  ['#3F8F55 #1E5A3A', shelved(bottle)],
  ['#FFF0CF', shelved((x, y) => box(x, y - 18, 11, 10))],
  ['#D58F4F', shelved((x, y) => box(x - 4, y, 19, 5))],
];

function cone(x: number, y: number, lower: string, upper: string): Layer[] {
  return [
    ['#F4C27A #C9853F', `M${x - 19} ${y}h38l-19 60z`],
    ['#B5722F', `M${x - 14} ${y + 12}l20 22m-8-26l12 14m4-10l-20 22m8-26l-12 14`, 1],
    [upper, oval(x, y - 36, 18)],
    [lower, oval(x, y - 10, 21, 18) + repeat(4, x - 16.5, 11, (at) => oval(at, y + 2, 7))],
  ];
}

export const gelato: Layer[] = [
  ['#4A3AA8 #F59BC0', WHOLE],
  ['#FFF6D6', scatter(40, [3, 3, 316, 110], (x, y) => oval(x, y, 0.9))],
  ['#FFF6D6', 'M272 20a26 26 0 1 0 24 38a22 22 0 0 1-24-38z'],
  ['#FFE3EE #FFFFFF', repeat(10, 0, 36, (x) => oval(x, 164, 26, 20 + (x % 14)))],
  ...cone(108, 98, '#C9E8A0 #96C770', '#FFF8E0 #F6DFA8'),
  ...cone(212, 98, '#8A5236 #5E3220', '#FFD466 #FBA93C'),
  ...cone(160, 80, '#FF9DB4 #EE5D86', '#FFFFFF #FFE9D6'),
];

function books(start: number, shape: (x: number, top: number, height: number) => string): string {
  return repeat(3, 50, 52, (shelf) =>
    repeat(8, start - (shelf % 37), 52, (x) => {
      const height = 30 + ((x + shelf + 52) % 14);
      return shape(x, shelf - height, height);
    }),
  );
}

export const bookshelves: Layer[] = [
  ['#4A2C22 #2E1A18', WHOLE],
  ...['#E4572E', '#F3C969', '#2A9D8F', '#5B7FD6'].flatMap((cloth, index): Layer[] => [
    [cloth, books(index * 13, (x, top, height) => box(x, top, 12, height, 1.5))],
    ['#FFF6E0CC', books(index * 13, (x, top) => box(x + 2, top + 5, 8, 2 + index * 2))],
  ]),
  ['#C98A52', repeat(3, 50, 52, (y) => box(0, y, 320, 6))],
];
