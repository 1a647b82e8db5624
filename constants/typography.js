export const FACES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** Text follows the system's size setting up to this multiple. */
export const MAX_FONT_SCALE = 1.6;

const style = (face, fontSize, lineHeight, letterSpacing = 0) => ({
  fontFamily: FACES[face],
  fontSize,
  lineHeight,
  letterSpacing,
});

export const TYPE = {
  pageTitle: style('bold', 32, 39, -0.5),
  heading: style('bold', 24, 30, -0.3),
  sheetTitle: style('bold', 20, 26),
  cardTitle: style('semibold', 18, 24, -0.3),
  rowTitle: style('semibold', 16, 22),
  body: style('regular', 16, 24),
  control: style('semibold', 15, 20),
  value: style('medium', 15, 20),
  label: style('semibold', 14, 19),
  section: { ...style('bold', 13, 18, 0.5), textTransform: 'uppercase' },
  caption: style('regular', 13, 18),
  badge: style('semibold', 12, 16),
};
