import { paints } from '@/constants/palette';

import { box, cloud, oval, type Layer } from './shapes';

export const SUN_AND_CLOUDS: Layer[] = [
  [paints.sun, oval(216, 38, 15)],
  [paints.white, cloud(26, 42) + cloud(254, 52)],
];

export const COAST: Layer[] = [
  [paints.haze, 'M0 74q26-14 52 2t62 20H0zM206 96q36-4 58-18t56-6v24z'],
  [paints.sea, box(0, 95, 320, 65)],
];

export const HILLS: Layer[] = [
  [paints.lime, 'M0 104q48-30 112-8t112-2t96 2v64H0z'],
  [paints.leaf, 'M0 132q70-22 160-8t160-6v42H0z'],
];
