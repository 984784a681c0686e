/** How far a picked photo shrinks: a letter from school stays legible, and a backup stays small. */
const LONGEST_SIDE = 1600;

export const JPEG_QUALITY = 0.7;

export function scaledDown({ width, height }) {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
