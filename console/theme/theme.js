import { colorsTuple, createTheme } from '@mantine/core';
import { brand, palettes, radius, shadow, type } from '@sekka/core/design/tokens.js';

const { light, dark } = palettes;
const px = (value) => `${value}px`;
const token = (name) => `var(--${name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)})`;
const heading = ({ size, weight }) => ({ fontSize: px(size), fontWeight: weight, lineHeight: '1.4' });

/** A Mantine `color` is one of these tones. Each names its tokens: text, the wash behind it, a fill, the label on that. */
const status = (name) => ({ text: name, wash: `${name}Wash`, fill: name, label: 'card' });
const TONES = {
  accent: { text: 'accentText', wash: 'accentWash', fill: 'accent', label: 'onAccent' },
  neutral: { text: 'text', wash: 'fill', fill: 'second', label: 'onSecond' },
  success: status('success'),
  warning: status('warning'),
  danger: status('danger'),
  info: status('info'),
};

function variantColorResolver({ color, variant }) {
  const tone = TONES[color] ?? TONES.neutral;
  const [background, text, border] = {
    filled: [tone.fill, tone.label],
    light: [tone.wash, tone.text],
    outline: [null, tone.text, tone.text],
    default: ['card', 'text', 'track'],
  }[variant] ?? [null, tone.text];
  const paint = (name) => (name ? token(name) : 'transparent');
  return {
    background: paint(background),
    hover: `color-mix(in srgb, ${paint(background)}, ${token(text)} 7%)`,
    color: token(text),
    border: `1px solid ${paint(border)}`,
  };
}

const FONTS = "'Montserrat Variable', 'Alexandria Variable', sans-serif";
const overlay = { overlayProps: { backgroundOpacity: 0.5 }, padding: 'lg' };

export const theme = createTheme({
  fontFamily: FONTS,
  headings: {
    fontFamily: FONTS,
    sizes: { h1: heading(type.title), h2: heading(type.heading), h3: heading(type.strong), h4: heading(type.label) },
  },
  black: brand.ink,
  primaryColor: 'accent',
  autoContrast: true,
  luminanceThreshold: 0.2,
  // prettier-ignore
  colors: {
    ...Object.fromEntries(Object.entries(TONES).map(([name, { fill }]) => [name, colorsTuple(light[fill])])),
    gray: [light.inset, light.fill, light.track, light.track, light.outline, light.outline, light.quiet, light.quiet, light.text, light.text],
    dark: [dark.text, dark.quiet, dark.quiet, dark.outline, dark.track, dark.track, dark.inset, dark.card, dark.page, dark.page],
  },
  variantColorResolver,
  radius: { xs: '5px', sm: '8px', md: px(radius.field), lg: px(radius.panel), xl: px(radius.card) },
  defaultRadius: 'md',
  shadows: { xs: shadow.raised, md: shadow.card },
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ActionIcon: { defaultProps: { variant: 'subtle', color: 'neutral', size: 'lg' } },
    Alert: { defaultProps: { radius: 'lg' } },
    Anchor: { defaultProps: { fw: 700, underline: 'always' } },
    Badge: { defaultProps: { variant: 'filled' } },
    Button: { defaultProps: { radius: radius.button } },
    Checkbox: { defaultProps: { radius: 'xs' } },
    Drawer: { defaultProps: { ...overlay, position: 'right', offset: 12, radius: radius.dialog } },
    InputWrapper: { defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] } },
    Menu: { defaultProps: { radius: 'lg', shadow: 'md', withInitialFocusPlaceholder: false } },
    Modal: { defaultProps: { ...overlay, centered: true, radius: radius.dialog } },
    SegmentedControl: { defaultProps: { radius: 'xl', withItemsBorders: false } },
  },
});

function variablesOf(palette) {
  const toneVariables = ([name, { text, wash, fill }]) => [
    [`--mantine-color-${name}-text`, token(text)],
    [`--mantine-color-${name}-filled`, token(fill)],
    // A menu item's text takes this shade, whatever the theme.
    [`--mantine-color-${name}-6`, token(fill)],
    [`--mantine-color-${name}-light`, token(wash)],
    [`--mantine-color-${name}-light-color`, token(text)],
  ];
  return {
    ...Object.fromEntries(Object.entries(palette).map(([name, value]) => [token(name).slice(4, -1), value])),
    ...Object.fromEntries(Object.entries(TONES).flatMap(toneVariables)),
    '--mantine-color-error': token('danger'),
    '--mantine-color-anchor': token('accentText'),
    '--mantine-color-placeholder': token('quiet'),
  };
}

/** Each colour of the tokens is also a CSS variable: `accentWash` is `--accent-wash`. */
export const cssVariables = () => ({
  variables: { '--glow': shadow.glow },
  light: { ...variablesOf(light), '--lift': shadow.card },
  dark: { ...variablesOf(dark), '--lift': `0 0 0 1px ${dark.track}` },
});
