/** The light and dark themes that styled-components hands to every component. */
import { DARK_COLORS, DARK_TINTS, LIGHT_COLORS, LIGHT_TINTS } from './colors';

export const FONTS = {
  regular: 'WorkSans_400Regular',
  semiBold: 'WorkSans_600SemiBold',
  bold: 'WorkSans_700Bold',
};

const type = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

const scales = {
  fonts: FONTS,
  type: {
    display: type(FONTS.bold, 32, 38),
    title: type(FONTS.bold, 24, 30),
    heading: type(FONTS.semiBold, 19, 24),
    strong: type(FONTS.semiBold, 16, 21),
    body: type(FONTS.regular, 16, 22),
    label: type(FONTS.semiBold, 14, 18),
    detail: type(FONTS.regular, 14, 18),
    tag: type(FONTS.semiBold, 12, 15),
    caption: type(FONTS.regular, 12, 15),
  },
  space: { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { xs: 8, sm: 14, md: 20, lg: 26, pill: 999 },
  size: { target: 44, control: 52, addButton: 60, content: 640 },
};

export const lightTheme = { ...scales, dark: false, colors: LIGHT_COLORS, tints: LIGHT_TINTS };

export const darkTheme = { ...scales, dark: true, colors: DARK_COLORS, tints: DARK_TINTS };
