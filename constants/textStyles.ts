// Android falls back to the system font when fontWeight is set, so each weight is its own family.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  timer: { fontFamily: bold, fontSize: 60, lineHeight: 68, letterSpacing: -1.5 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  cardHeading: { fontFamily: semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.25 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  control: { fontFamily: semibold, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  cardLabel: {
    fontFamily: semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  iconLabel: { fontFamily: semibold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The font scale limit of buttons and of text that does not scroll. */
export const MAX_CHROME_FONT_SCALE = 2;

/** iOS scales text to 357%, where a title's word outgrows the line. Body text has no limit. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  timer: 1.1,
  title: 2,
  heading: 2,
  cardHeading: 2.25,
  bodyStrong: 2.5,
  control: 2.5,
  cardLabel: 2.5,
  iconLabel: 2,
};
