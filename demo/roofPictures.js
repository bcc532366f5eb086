import { PNG } from 'pngjs';

const SIDE = 320;
const SAMPLES = [0.25, 0.75].flatMap((x) => [0.25, 0.75].map((y) => [x, y]));
const [SKY, GRASS, WALL, DOOR] = [0xdcecf8, 0x8fbf6b, 0xf3e3c3, 0x6b4a2b];

const stripe = (position, count) => (position * count) % 1 < 0.25;

// Each gives the roof's colour at a point of the unit square, or nothing outside the roof.
const ROOFS = {
  thatch: (x, y) =>
    Math.abs(x - 0.5) < (y - 0.1) * 0.9 &&
    (stripe((x - 0.5) / (y - 0.1) + 1, 8) ? 0xb98d35 : 0xd9b055),
  metal: (x, y) =>
    y > 0.34 && Math.abs(x - 0.5) < 0.2 + y * 0.35 && (stripe(x, 18) ? 0x6f7b85 : 0x9aa6b0),
  tile: (x, y) =>
    y > 0.24 &&
    Math.abs(x - 0.5) < y * 0.75 &&
    (stripe(y, 16) || stripe(x + Math.floor(y * 16) / 24, 12) ? 0x963a22 : 0xc65a38),
  concrete: (x, y) => y > 0.46 && Math.abs(x - 0.5) < 0.34 && 0x8d8d88,
};

function colorAt(roof, x, y) {
  if (y < 0.54) return roof(x, y) || SKY;
  if (y > 0.86) return GRASS;
  if (y > 0.64 && Math.abs(x - 0.5) < 0.07) return DOOR;
  return Math.abs(x - 0.5) < 0.3 ? WALL : SKY;
}

/** A PNG of a house under a roof of 'thatch', 'metal', 'tile' or 'concrete'. */
export function roofPicture(kind) {
  const png = new PNG({ width: SIDE, height: SIDE });
  for (let pixel = 0; pixel < SIDE * SIDE; pixel += 1) {
    const colors = SAMPLES.map(([x, y]) =>
      colorAt(ROOFS[kind], ((pixel % SIDE) + x) / SIDE, (Math.floor(pixel / SIDE) + y) / SIDE),
    );
    const mean = (shift) =>
      colors.reduce((sum, color) => sum + ((color >> shift) & 0xff), 0) / colors.length;
    png.data.set([mean(16), mean(8), mean(0), 0xff], pixel * 4);
  }
  return PNG.sync.write(png);
}
