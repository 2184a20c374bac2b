/** One path of a picture: filled, or drawn as a line when it has a width. */
export type Layer = [color: string, path: string, lineWidth?: number];

// Every shape runs clockwise, so that shapes joined into one path never cut holes in each other.

export function oval(x: number, y: number, rx: number, ry = rx): string {
  return `M${x - rx} ${y}a${rx} ${ry} 0 0 1 ${2 * rx} 0a${rx} ${ry} 0 0 1 ${-2 * rx} 0z`;
}

export function box(x: number, y: number, width: number, height: number, radius = 0): string {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const turn = (dx: number, dy: number): string =>
    radius ? `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}` : '';
  return `M${x + radius} ${y}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}

/** A door or window with a round top. */
export function arch(x: number, y: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}z`;
}

/** One stripe of an awning. */
export function scallop(x: number, y: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${x} ${y}h${width}v${height - radius}a${radius} ${radius} 0 0 1 ${-width} 0z`;
}

export function roof(x: number, eaves: number, width: number, height: number): string {
  return `M${x} ${eaves}l${width / 2} ${-height}l${width / 2} ${height}z`;
}

/** A leaf or petal, from its stalk to a tip that lies `dx` and `dy` away. */
export function petal(x: number, y: number, dx: number, dy: number): string {
  const [bendX, bendY] = [dx / 2 + dy * 0.45, dy / 2 - dx * 0.45];
  return `M${x} ${y}q${bendX} ${bendY} ${dx} ${dy}q${-bendX} ${-bendY} ${-dx} ${-dy}z`;
}

export function cypress(x: number, ground: number, height: number): string {
  const [bulge, waist] = [height / 4, ground - height / 6];
  return `M${x - 1} ${ground}Q${x - bulge} ${waist} ${x} ${ground - height}Q${x + bulge} ${waist} ${x + 1} ${ground}z`;
}

export function cloud(x: number, y: number): string {
  return box(x, y, 44, 11, 5.5) + oval(x + 15, y + 1, 8) + oval(x + 27, y - 1, 10);
}

export function ripple(x: number, y: number): string {
  return `M${x} ${y}q4 -4 8 0t8 0t8 0`;
}

/** Copies of a shape, evenly spaced. */
export function repeat(
  count: number,
  start: number,
  step: number,
  shape: (at: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => shape(start + index * step)).join('');
}
