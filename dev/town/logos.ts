import sharp from 'sharp';

/** A line drawing on a coloured ground, 48 units high and as wide unless it says otherwise. */
export type Logo = [ground: string, drawing: string, width?: number];

export const LOGOS = {
  wisteria: ['#6D45C9', 'M24 10v8M24 18c-9 2-9 11 0 20 9-9 9-18 0-20zM15 14c4-3 14-3 18 0'],
  house: ['#B45309', 'M12 24l12-11 12 11M15 22v14h18V22M21 36v-8h6v8'],
  swallow: ['#0E7490', 'M10 20c6-3 11 0 14 7 3-7 8-10 14-7M20 35l4-8 4 8'],
  bridge: [
    '#C2352B',
    'M9 21h30M9 33v-12M39 33v-12M14 33a10 9 0 0 1 20 0M16 21v-5M24 21v-5M32 21v-5',
  ],
  clock: ['#6B3F27', 'M24 37a13 13 0 1 1 0.1 0M24 17v7l5 4'],
  vase: [
    '#1D4ED8',
    'M19 11h10M21 11c0 8-7 8-7 16 0 5 3 8 5 10h10c2-2 5-5 5-10 0-8-7-8-7-16M15 26h18',
  ],
  ruota: [
    '#047857',
    'M12 34V14h7a5.5 5.5 0 0 1 0 11h-7m7 0l6 9M33 14v13a7 7 0 0 0 14 0V14M65 34a10 10 0 1 1 0.1 0M65 24h0.1M80 14h16m-8 0v20M98 34l8-20 8 20m-13-6h10',
    126,
  ],
  glass: ['#831843', 'M17 11h14c1 9-1 15-7 15s-8-6-7-15zM24 26v11M18 37h12'],
  moon: ['#4A3AA8', 'M28 11a13 13 0 1 0 9 17 11 11 0 0 1-9-17z'],
  steam: [
    '#0E8F8F',
    'M11 34c4-4 5 3 9 0s5 3 9 0 5 2 8 0M17 26c-4-5 4-7 0-13M25 26c-4-5 4-7 0-13M33 26c-4-5 4-7 0-13',
  ],
  bus: ['#D9480F', 'M14 13h20v20H14zM14 24h20M18 33v4M30 33v4'],
  well: ['#3F6212', 'M13 18l11-7 11 7M16 17v20h16V17M16 28h16M24 18v5'],
} satisfies Record<string, Logo>;

export function drawLogo([ground, drawing, width = 48]: Logo): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 6}" height="288" viewBox="0 0 ${width} 48">
    <rect width="${width}" height="48" rx="8" fill="${ground}"/>
    <path d="${drawing}" fill="none" stroke="#FFF7ED" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
