import type { TextStyle } from 'react-native';

const light = {
  canvas: '#FFFDFB',
  card: '#FFFFFF',
  fill: '#F2ECE7',
  line: '#E6DFD9',
  track: '#D5CBC3',
  outline: '#87837D',
  ink: '#14211F',
  muted: '#56615E',
  danger: '#A8321E',
  dangerSoft: '#FBE9E4',
  brand: '#0C655B',
  brandSoft: '#E1F1EC',
  primary: '#0F3835',
  onPrimary: '#FFFFFF',
  deep: '#0F3835',
  deepFill: '#26534E',
  onDeep: '#FFFAF4',
  onDeepMuted: '#C0D8D2',
  accent: '#FFB672',
  onAccent: '#14211F',
  stage: '#F6F1EE',
  /** Laid over stills, so that the pale stage does not glare on a dark page. */
  stageShade: 'transparent',
  scrim: 'rgba(5,16,15,0.6)',
  cardioTint: '#FFE4CB',
  cardioInk: '#873A06',
  strengthTint: '#D7EDE5',
  strengthInk: '#0B574E',
  yogaTint: '#E8E3F5',
  yogaInk: '#4B3E86',
  stretchingTint: '#DCEAF4',
  stretchingInk: '#1F5074',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  canvas: '#0D1514',
  card: '#172221',
  fill: '#212E2C',
  line: '#2C3B39',
  track: '#41534F',
  outline: '#7C8D89',
  ink: '#F5F0EA',
  muted: '#A9B8B4',
  danger: '#FF9F8C',
  dangerSoft: '#3A211C',
  brand: '#7BD6C6',
  brandSoft: '#163833',
  primary: '#FFB672',
  onPrimary: '#14211F',
  deep: '#143F3B',
  deepFill: '#2A5853',
  stageShade: 'rgba(110,72,20,0.14)',
  cardioTint: '#402914',
  cardioInk: '#FFC391',
  strengthTint: '#163833',
  strengthInk: '#93DFD0',
  yogaTint: '#2D2846',
  yogaInk: '#CBC0F5',
  stretchingTint: '#1A3142',
  stretchingInk: '#A8D2F0',
};

const onDeep = (page: Colors): Colors => ({
  ...page,
  card: page.deepFill,
  fill: page.deepFill,
  line: page.deepFill,
  track: '#4F7570',
  outline: page.onDeepMuted,
  ink: page.onDeep,
  muted: page.onDeepMuted,
  danger: '#FFB8AA',
  dangerSoft: dark.dangerSoft,
  brand: page.accent,
  brandSoft: page.deepFill,
  primary: page.accent,
  onPrimary: page.onAccent,
});

/** The same names serve on every ground, so a control never asks where it stands. */
export const PALETTES = {
  light: { page: light, deep: onDeep(light), stage: light },
  dark: { page: dark, deep: onDeep(dark), stage: { ...light, stageShade: dark.stageShade } },
};
export type Ground = keyof typeof PALETTES.light;

const face = (fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});
const TICKING: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPE = {
  display: face('Fraunces_500Medium', 32, 38, -0.7),
  title: face('Fraunces_500Medium', 24, 30, -0.4),
  // Phones clip glyphs to the line, so the timer's is as tall as its type and the margin takes up the slack.
  timer: { ...face('Figtree_700Bold', 144, 144, -5), ...TICKING, marginVertical: -8 },
  count: { ...face('Figtree_700Bold', 64, 64, -1.5), ...TICKING },
  move: face('Figtree_700Bold', 36, 42, -0.6),
  stat: { ...face('Figtree_700Bold', 28, 32, -0.5), ...TICKING },
  heading: face('Figtree_700Bold', 18, 24),
  cue: face('Figtree_600SemiBold', 24, 30),
  strong: face('Figtree_600SemiBold', 16, 22),
  label: face('Figtree_600SemiBold', 14, 20),
  caption: face('Figtree_600SemiBold', 12, 16),
  body: face('Figtree_400Regular', 16, 22),
  small: face('Figtree_400Regular', 14, 20),
  axis: face('Figtree_400Regular', 12, 16),
} satisfies Record<string, TextStyle>;
export type TypeName = keyof typeof TYPE;

export type Space = 0 | 2 | 4 | 8 | 12 | 16 | 20 | 24;

export const RADIUS = { badge: 8, field: 12, segment: 16, card: 20, panel: 28, pill: 999 };
export type RadiusName = keyof typeof RADIUS;

export const TOUCH_TARGET = 44;

export const WIDTH = { dialog: 480, column: 520, tablet: 600, laptop: 1024, content: 1120, rail: 220 };
