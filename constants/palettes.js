// The colours by role, light and dark. Screens read them through `useTheme`.

// Fills that carry the same text in both themes.
const FILLS = {
  action: '#2E7D32',
  alarm: '#C62828',
  onFill: '#FFFFFF',
  accent: '#FFDE1A',
  onAccent: '#1B1F23',
};

const LIGHT = {
  ...FILLS,
  ground: '#FFFFFF',
  sheet: '#FFFFFF',
  soft: '#F5F5F5',
  summary: '#9BE8F0',
  header: '#27592D',
  chosen: '#27592D',
  toast: '#1B1F23',
  text: '#1B1F23',
  muted: '#525A61',
  disabled: '#A0A6AB',
  good: '#27592D',
  goodTint: '#E8F5E9',
  link: '#1769AA',
  linkTint: '#E3F2FD',
  danger: '#BE2424',
  dangerTint: '#FFEBEE',
  caution: '#8A4B00',
  cautionTint: '#FFF3E0',
  progress: '#2E7D32',
  pastBar: '#8B939A',
  line: '#E0E3E6',
  track: 'rgba(0, 0, 0, 0.12)',
  veil: 'rgba(255, 255, 255, 0.7)',
  backdrop: 'rgba(0, 0, 0, 0.3)',
};

const DARK = {
  ...FILLS,
  ground: '#121518',
  sheet: '#191D21',
  soft: '#23282D',
  summary: '#12454D',
  header: '#1B3D20',
  chosen: '#2E7D32',
  toast: '#3A4148',
  text: '#ECEFF1',
  muted: '#B0B8BF',
  disabled: '#687078',
  good: '#93D898',
  goodTint: '#1B3320',
  link: '#80BDF5',
  linkTint: '#172D40',
  danger: '#FF9E97',
  dangerTint: '#3F1E1F',
  caution: '#FFC27A',
  cautionTint: '#382A14',
  progress: '#66BB6A',
  pastBar: '#687078',
  line: '#343A40',
  track: 'rgba(255, 255, 255, 0.16)',
  veil: 'rgba(0, 0, 0, 0.3)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

const channelsOf = (color) => color.match(/[\da-f]{2}/gi).map((pair) => parseInt(pair, 16));

/** `share` of the way from one #RRGGBB colour to another. */
function mix(from, to, share) {
  const target = channelsOf(to);
  const mixed = channelsOf(from).map((value, at) => value + (target[at] - value) * share);
  return `#${mixed.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

const themeOf = (colors, { isDark, tint, lift }) => ({
  colors,
  isDark,
  /** A role's colour. Anything else is taken to be a colour already. */
  paint: (role) => colors[role] ?? role,
  /** A category's colour as the ground of its rows and cards. */
  tintOf: (color) => mix(colors.ground, color, tint),
  /** A category's colour as a bar or line, which has to stand out from the ground. */
  inkOf: (color) => mix(color, '#FFFFFF', lift),
});

export const THEMES = {
  light: themeOf(LIGHT, { isDark: false, tint: 0.12, lift: 0 }),
  dark: themeOf(DARK, { isDark: true, tint: 0.18, lift: 0.25 }),
};
