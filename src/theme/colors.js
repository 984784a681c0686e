/** Each text colour keeps a contrast of 4.5 on the surfaces it is used on. */
export const LIGHT_COLORS = {
  ground: '#F7F4F1',
  card: '#FFFFFF',
  sunken: '#EDE8E3',
  line: '#E6DFD9',
  outline: '#8F847C',
  text: '#211B18',
  muted: '#6A605A',
  accent: '#B93F0E',
  accentGlow: '#8F2D05',
  cardGlow: '#FDE9DD',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  summary: '#26201D',
  onSummary: '#FFFFFF',
  mutedOnSummary: '#CFC4BC',
  accentOnSummary: '#FFB187',
  scrim: 'rgba(33, 27, 24, 0.55)',
};

export const DARK_COLORS = {
  ...LIGHT_COLORS,
  ground: '#151211',
  card: '#221E1C',
  sunken: '#302A27',
  line: '#38312D',
  outline: '#7D726A',
  text: '#F5F0EC',
  muted: '#B3A8A0',
  accent: '#FF9B66',
  accentGlow: '#FFC3A0',
  cardGlow: '#44271A',
  onAccent: '#2A1205',
  danger: '#FF9C94',
  summary: '#362C27',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** A tint is an `ink` for text and icons, and the `wash` behind them. */
export const LIGHT_TINTS = {
  ember: { ink: '#A8380B', wash: '#FDE9DD' },
  rose: { ink: '#AD2456', wash: '#FCE6EE' },
  gold: { ink: '#7D5400', wash: '#FBEFCF' },
  green: { ink: '#1E6B3C', wash: '#E0F3E6' },
  teal: { ink: '#0B6669', wash: '#DBF2F1' },
  blue: { ink: '#1F57A8', wash: '#E2ECFC' },
  plum: { ink: '#6C3CAB', wash: '#EFE7FB' },
  stone: { ink: '#5C534D', wash: '#EDE8E3' },
  red: { ink: '#A5211A', wash: '#FCE5E2' },
};

export const DARK_TINTS = {
  ember: { ink: '#FFAE82', wash: '#44271A' },
  rose: { ink: '#FFA3C2', wash: '#42222D' },
  gold: { ink: '#F2C963', wash: '#3A2F15' },
  green: { ink: '#8BD9A6', wash: '#1C3526' },
  teal: { ink: '#7AD7D6', wash: '#173535' },
  blue: { ink: '#9FC3FF', wash: '#1F2E47' },
  plum: { ink: '#CDB0FA', wash: '#322748' },
  stone: { ink: '#CFC4BC', wash: '#332D29' },
  red: { ink: '#FFADA6', wash: '#46211E' },
};
