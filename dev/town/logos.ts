import sharp from 'sharp';

const GROUNDS = [
  '#6D28D9',
  '#B45309',
  '#0E7490',
  '#3F6212',
  '#B91C1C',
  '#44403C',
  '#1D4ED8',
  '#047857',
  '#831843',
];

/** Line drawings on a 48-unit square, in the order of the inns and then the shops. */
const DRAWINGS = [
  'M24 10v8M24 18c-9 2-9 11 0 20 9-9 9-18 0-20zM15 14c4-3 14-3 18 0',
  'M12 24l12-11 12 11M15 22v14h18V22M21 36v-8h6v8',
  'M10 20c6-3 11 0 14 7 3-7 8-10 14-7M20 35l4-8 4 8',
  'M24 38V26M24 30a10 10 0 1 1 0.1 0M17 38h14',
  'M9 21h30M9 33v-12M39 33v-12M14 33a10 9 0 0 1 20 0M16 21v-5M24 21v-5M32 21v-5',
  'M24 37a13 13 0 1 1 0.1 0M24 17v7l5 4',
  'M19 11h10M21 11c0 8-7 8-7 16 0 5 3 8 5 10h10c2-2 5-5 5-10 0-8-7-8-7-16M15 26h18',
  'M14 35a6 6 0 1 1 0.1 0M34 35a6 6 0 1 1 0.1 0M14 29l6-10h10l4 10M18 15h5M30 19l-1-5h4',
  'M17 11h14c1 9-1 15-7 15s-8-6-7-15zM24 26v11M18 37h12',
  'M28 11a13 13 0 1 0 9 17 11 11 0 0 1-9-17z',
  'M11 34c4-4 5 3 9 0s5 3 9 0 5 2 8 0M17 26c-4-5 4-7 0-13M25 26c-4-5 4-7 0-13M33 26c-4-5 4-7 0-13',
  'M14 13h20v20H14zM14 24h20M18 33v4M30 33v4',
  'M13 18l11-7 11 7M16 17v20h16V17M16 28h16M24 18v5',
  'M17 11h14v26l-7-6-7 6z',
  'M10 32h28M15 32a9 9 0 0 1 18 0M24 13v4M12 19l3 3M36 19l-3 3',
  'M21 37a9 9 0 1 1 0.1 0M33 20a4 4 0 1 1 0.1 0',
];

export function drawLogo(index: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="288" height="288" viewBox="0 0 48 48">
    <rect width="48" height="48" fill="${GROUNDS[index % GROUNDS.length]}"/>
    <path d="${DRAWINGS[index]}" fill="none" stroke="#FFF7ED" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
