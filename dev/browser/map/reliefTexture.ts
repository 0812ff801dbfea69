import { createRandom } from "../../fakes/random";

const TEXTURE_SIZE = 512;
const LATTICE_SIZES = [4, 8, 16, 32, 64, 128];
const SHADING_GAIN = 9_000;

type Noise = (x: number, y: number) => number;

function smoothStep(fraction: number): number {
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns value noise from 0 to 1 that repeats every `TEXTURE_SIZE` pixels. */
function createNoise(latticeSize: number): Noise {
  const random = createRandom(latticeSize);
  const values = Array.from({ length: latticeSize ** 2 }, () => random());
  const getValue: Noise = (column, row) =>
    values[(row % latticeSize) * latticeSize + (column % latticeSize)] ?? 0;
  return (x, y) => {
    const column = Math.floor((x * latticeSize) / TEXTURE_SIZE);
    const row = Math.floor((y * latticeSize) / TEXTURE_SIZE);
    const across = smoothStep((x * latticeSize) / TEXTURE_SIZE - column);
    const down = smoothStep((y * latticeSize) / TEXTURE_SIZE - row);
    const top = getValue(column, row) * (1 - across) + getValue(column + 1, row) * across;
    const bottom =
      getValue(column, row + 1) * (1 - across) + getValue(column + 1, row + 1) * across;
    return top * (1 - down) + bottom * down;
  };
}

/** Returns a seamless, translucent tile of invented hills that are lit from the north-west. */
export function createReliefTexture(): ImageData {
  const octaves = LATTICE_SIZES.map((size) => ({ noise: createNoise(size), weight: 2 / size }));
  // Folding each octave at its midpoint makes ridges. Shearing it hides the lattice.
  const getHeight: Noise = (x, y) =>
    octaves.reduce((sum, { noise, weight }, index) => {
      const value = index % 2 === 0 ? noise(x + y, y) : noise(x, x + y);
      return sum - Math.abs(2 * value - 1) * weight;
    }, 0);

  const texture = new ImageData(TEXTURE_SIZE, TEXTURE_SIZE);
  for (let y = 0; y < TEXTURE_SIZE; y += 1) {
    for (let x = 0; x < TEXTURE_SIZE; x += 1) {
      const slope = getHeight(x + 1, y + 1) - getHeight(x, y);
      const brightness = slope > 0 ? 255 : 0;
      const alpha = Math.abs(slope) * SHADING_GAIN * (slope > 0 ? 0.35 : 1);
      texture.data.set([brightness, brightness, brightness, alpha], (y * TEXTURE_SIZE + x) * 4);
    }
  }
  return texture;
}
