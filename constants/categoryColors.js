// The colours offered for categories. The first eight go to the built-in ones, in order.
export const CATEGORY_COLORS = {
  orange: '#EF6C00',
  blue: '#1E88E5',
  purple: '#8E24AA',
  green: '#388E3C',
  red: '#E53935',
  teal: '#00897B',
  pink: '#D81B60',
  grey: '#607D8B',
  indigo: '#3949AB',
  brown: '#795548',
};

const ALL = Object.values(CATEGORY_COLORS);
// Bright colours are reused from the back, since nearly every home has bills in the first few.
const ROTATION = [...ALL, ...ALL.slice(0, -3).reverse(), ...ALL.slice(-3)];

export const colorAt = (position) => ROTATION[position % ROTATION.length];

/** `colors` with each repeat replaced by one that is not among them. */
export function distinctColors(colors) {
  const unused = ALL.filter((color) => !colors.includes(color));
  return colors.map((color, at) => (colors.indexOf(color) < at && unused.pop()) || color);
}
