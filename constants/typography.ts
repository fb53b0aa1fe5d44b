export const FONTS = { regular: 'Roboto_400Regular', bold: 'Roboto_700Bold' } as const;

export const TYPE_SCALE = {
  page: { fontSize: 32, lineHeight: 40, fontFamily: FONTS.bold },
  detail: { fontSize: 28, lineHeight: 34, fontFamily: FONTS.bold },
  section: { fontSize: 22, lineHeight: 28, fontFamily: FONTS.bold },
  shelf: { fontSize: 18, lineHeight: 24, fontFamily: FONTS.bold },
  control: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.regular },
  body: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONTS.regular },
} as const;

export type TypeSize = keyof typeof TYPE_SCALE;
