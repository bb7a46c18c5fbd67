export function roundTo(value, decimals) {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale;
}

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;
