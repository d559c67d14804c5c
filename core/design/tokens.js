/** Scales, which are the same in both themes. */
export const space = { xxs: 2, xs: 4, sm: 8, md: 12, gap: 14, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const radius = { field: 12, panel: 16, button: 20, dialog: 24, card: 26, sheet: 32, pill: 999 };
export const size = { target: 48, button: 56, field: 56, icon: 22 };
export const motion = { fade: 180, sheet: 400, pulse: 1600 };

export const type = {
  display: { size: 32, weight: 700, tracking: -0.8 },
  title: { size: 28, weight: 800, tracking: -0.6 },
  headline: { size: 24, weight: 800, tracking: -0.5 },
  heading: { size: 20, weight: 800, tracking: -0.3 },
  strong: { size: 16, weight: 800, tracking: -0.1 },
  bodyBold: { size: 16, weight: 700 },
  body: { size: 16, weight: 500 },
  label: { size: 14, weight: 700 },
  small: { size: 14, weight: 500 },
  tag: { size: 12, weight: 700 },
  caption: { size: 12, weight: 500 },
};

export const brand = { orange: '#FA6205', ink: '#1C1C1E', white: '#FFFFFF' };

const light = {
  page: '#F4F4F5',
  card: brand.white,
  inset: '#FAFAFA',
  fill: '#F4F4F5',
  track: '#E4E4E7',
  text: brand.ink,
  quiet: '#63636B',
  outline: '#85858E',
  accent: brand.orange,
  onAccent: brand.ink,
  accentText: '#B43F00',
  accentIcon: '#E05400',
  accentWash: '#FDEEE2',
  second: brand.ink,
  onSecond: brand.white,
  hero: brand.ink,
  onHero: brand.white,
  onHeroQuiet: '#A1A1AA',
  success: '#047857',
  successWash: '#ECFDF5',
  warning: '#A84B08',
  warningWash: '#FFFBEB',
  danger: '#B91C1C',
  dangerWash: '#FEF2F2',
  info: '#4338CA',
  infoWash: '#EEF2FF',
  scrim: 'rgba(9, 9, 11, 0.5)',
};

const dark = {
  ...light,
  page: '#111113',
  card: brand.ink,
  inset: '#27272A',
  fill: '#27272A',
  track: '#323236',
  text: '#F4F4F5',
  quiet: '#A1A1AA',
  outline: '#7C7C85',
  accentText: '#FF9452',
  accentIcon: brand.orange,
  accentWash: '#3A2110',
  second: '#F4F4F5',
  onSecond: brand.ink,
  hero: '#27272A',
  success: '#34D399',
  successWash: '#0F2E24',
  warning: '#FBBF24',
  warningWash: '#33270B',
  danger: '#F87171',
  dangerWash: '#3A1717',
  info: '#A5B4FC',
  infoWash: '#22224A',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };

export const shadow = {
  card: '0 10px 30px rgba(0, 0, 0, 0.08)',
  raised: '0 1px 4px rgba(0, 0, 0, 0.12)',
  glow: '0 8px 22px rgba(250, 98, 5, 0.32)',
};
