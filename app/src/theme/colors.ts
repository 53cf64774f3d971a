export const lightColors = {
  background: '#EBE8EF',
  card: '#FFFFFF',
  cardMuted: '#F4F2F7',
  divider: '#DAD7E3',
  /** Translucent, so that it shows on the canvas, a card and the header glow. */
  segmentTrack: '#524A7A1C',
  selectedSegment: '#FFFFFF',
  textPrimary: '#1B2230',
  textSecondary: '#525B6E',
  brand: '#7A3A98',
  brandSubtle: '#EFE3F5',
  primary: '#34405F',
  /** Text and icons on a primary, brand, positive or negative fill. */
  onPrimary: '#FFFFFF',
  positive: '#0A6B4B',
  positiveSubtle: '#E0F3EB',
  negative: '#B3202D',
  negativeSubtle: '#FBE7E9',
  warning: '#8A5200',
  warningSubtle: '#FCEFD6',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

export const darkColors: Colors = {
  background: '#13121A',
  card: '#1F1D29',
  cardMuted: '#2A2736',
  divider: '#363345',
  segmentTrack: '#ABA0DC1F',
  selectedSegment: '#55506E',
  textPrimary: '#F2F0F7',
  textSecondary: '#ABA8BD',
  brand: '#D2A3EC',
  brandSubtle: '#382A47',
  primary: '#DCD9F2',
  onPrimary: '#1B2230',
  positive: '#5AD6A4',
  positiveSubtle: '#16352C',
  negative: '#FF8F98',
  negativeSubtle: '#40202A',
  warning: '#F2BC62',
  warningSubtle: '#3A2E17',
}

/** For the logo, the header glow and badges. They are the same in both themes, and never text. */
export const artworkColors = {
  violet: '#A594F0',
  pink: '#F09CC4',
  sunrise: '#FFB877',
  magenta: '#9A54BC',
  navy: '#34405F',
  white: '#FFFFFF',
}
