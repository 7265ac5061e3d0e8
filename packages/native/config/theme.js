export const ROSE = {
  100: '#ffe4e6',
  200: '#fecdd3',
  300: '#fda4af',
  400: '#fb7185',
  600: '#e11d48',
  700: '#be123c',
  800: '#9f1239',
  900: '#881337',
  950: '#4c0519',
};

const EITHER = {
  button: ROSE[600],
  onColor: '#ffffff',
  onColorNote: ROSE[100],
  onWhite: ROSE[800],
  dock: ROSE[950],
};

const PALETTES = {
  light: {
    ...EITHER,
    header: ROSE[600],
    accent: ROSE[600],
    // The accent itself is too pale to read on the page or on `selected`.
    accentText: ROSE[800],
    page: '#fafaf9',
    card: '#ffffff',
    line: '#e7e5e4',
    strip: '#efedeb',
    faint: '#a8a29e',
    text: '#1c1917',
    note: '#6b635e',
    selected: ROSE[100],
    padEdge: ROSE[300],
    good: '#047857',
    goodTint: '#d1fae5',
    warning: '#92400e',
    warningTint: '#fef3c7',
    info: '#0369a1',
    danger: '#b91c1c',
    dangerTint: '#fee2e2',
  },
  dark: {
    ...EITHER,
    header: ROSE[900],
    accent: ROSE[400],
    accentText: ROSE[300],
    page: '#171213',
    card: '#262021',
    line: '#3a3233',
    strip: '#1f191a',
    faint: '#78716c',
    text: '#fafaf9',
    note: '#b0a8a4',
    selected: ROSE[950],
    padEdge: ROSE[800],
    good: '#34d399',
    goodTint: '#16382e',
    warning: '#fbbf24',
    warningTint: '#3d2c0c',
    info: '#38bdf8',
    danger: '#fca5a5',
    dangerTint: '#450a0a',
  },
};

export const GRADIENTS = {
  bright: [ROSE[600], ROSE[900]],
  deep: [ROSE[900], ROSE[950]],
};

export const FONTS = {
  regular: 'LibreFranklin-Regular',
  semiBold: 'LibreFranklin-SemiBold',
  extraBold: 'LibreFranklin-ExtraBold',
};

export const MARGIN = 16;
export const GAP = 12;
export const RADIUS = 16;
export const PILL = 999;
export const TOUCH = 44;
export const COLUMN_WIDTH = 640;
export const WIDE_COLUMN_WIDTH = 960;
export const TABLET_WIDTH = 700;

/** The font's own line, in ems. iOS takes what a shorter one lacks off the top. */
export const FONT_LINE = 1.212;

/** One line of large type that takes up only `height`, and is centred in it. */
export const tightLine = (fontSize, height = fontSize) => {
  const lineHeight = Math.ceil(fontSize * FONT_LINE);
  return { fontSize, lineHeight, marginVertical: (height - lineHeight) / 2 };
};

const typeAt = (scale) => {
  const face = (fontFamily, size, lineHeight) => ({
    fontFamily,
    fontSize: Math.round(size * scale),
    lineHeight: Math.round(lineHeight * scale),
  });
  return {
    display: face(FONTS.extraBold, 46, 56),
    title: face(FONTS.extraBold, 24, 30),
    heading: face(FONTS.semiBold, 19, 25),
    strong: face(FONTS.semiBold, 16, 22),
    body: face(FONTS.regular, 16, 23),
    label: face(FONTS.semiBold, 14, 19),
    note: face(FONTS.regular, 14, 20),
    capitals: {
      ...face(FONTS.semiBold, 12.5, 18),
      letterSpacing: 0.7,
      textTransform: 'uppercase',
    },
  };
};

const themesOf = (mode) => {
  const shared = { mode, colors: PALETTES[mode] };
  return {
    phone: { ...shared, type: typeAt(1) },
    tablet: { ...shared, type: typeAt(1.1) },
  };
};

export const THEMES = { light: themesOf('light'), dark: themesOf('dark') };
