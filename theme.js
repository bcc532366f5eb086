import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSansThai_700Bold } from '@expo-google-fonts/noto-sans-thai/700Bold';
import { Appearance, Platform, StyleSheet } from 'react-native';
import { BROWSER_TEXT_SCALE } from './device/textScale';

const light = {
  ground: '#F2F2F2',
  card: '#FFFFFF',
  pressed: '#E4E4E4',
  text: '#161616',
  muted: '#595959',
  line: '#D9D9D9',
  outline: '#767676',
  accent: '#FFAC32',
  accentSoft: '#FFF1DA',
  onAccent: '#161616',
  link: '#0B57C2',
  linkSoft: '#E4EEFC',
  success: '#1B6E2A',
  successSoft: '#E3F3E5',
  warning: '#7A4A00',
  danger: '#B3261E',
  dangerSoft: '#FCE9E7',
};

const dark = {
  ...light,
  ground: '#121212',
  card: '#1F1F1F',
  pressed: '#333333',
  text: '#F2F2F2',
  muted: '#B3B3B3',
  line: '#3A3A3A',
  outline: '#8F8F8F',
  accentSoft: '#3D2C10',
  link: '#8AB8FF',
  linkSoft: '#15294A',
  success: '#7BD389',
  successSoft: '#14301A',
  warning: '#FFC875',
  danger: '#FF9A91',
  dangerSoft: '#421A17',
};

export const isDark = Appearance.getColorScheme() === 'dark';
export const colors = isDark ? dark : light;

/** Text and background for badges, notices and toasts. */
export const tones = {
  neutral: { color: 'muted', background: colors.pressed, icon: 'information-circle' },
  info: { color: 'link', background: colors.linkSoft, icon: 'information-circle' },
  success: { color: 'success', background: colors.successSoft, icon: 'checkmark-circle' },
  warning: { color: 'warning', background: colors.accentSoft, icon: 'warning' },
  danger: { color: 'danger', background: colors.dangerSoft, icon: 'alert-circle' },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = 4;
export const TOUCH_TARGET = 48;
/** Field screens keep to this width. From WIDE_SCREEN on, the dashboard has its side menu. */
export const COLUMN_WIDTH = 640;
export const WIDE_SCREEN = 900;

// Not the Looped family, which draws the tilde of ñ, ã and õ over the next letter.
export const fontFiles = {
  Body: NotoSansThai_400Regular,
  Strong: NotoSansThai_700Bold,
};

// Phones fall back to their own fonts for other scripts. A browser has to be told, with the weight.
const font = (name, fontWeight) =>
  Platform.OS === 'web'
    ? { fontFamily: `${name}, system-ui, sans-serif`, fontWeight, fontSynthesis: 'style' }
    : { fontFamily: name };
export const fonts = { regular: font('Body', 'normal'), bold: font('Strong', 'bold') };

// Size and line height. Lines are tall because Thai stacks marks above and below its letters.
const TEXT_STYLES = {
  title: [24, 36, fonts.bold],
  heading: [19, 30, fonts.bold],
  strong: [16, 25, fonts.bold],
  body: [16, 25, fonts.regular],
  label: [14, 22, fonts.bold],
  small: [14, 22, fonts.regular],
  credit: [11, 16, fonts.regular],
};

/** Text that stays on the screen grows only this much, which leaves room for what scrolls. */
export const BAR_TEXT_SCALE = 1.3;

export function textStyle(variant, mostScale = Infinity) {
  const [size, lineHeight, face] = TEXT_STYLES[variant];
  const scale = Math.min(BROWSER_TEXT_SCALE, mostScale);
  return { ...face, fontSize: size * scale, lineHeight: lineHeight * scale };
}

export const typography = StyleSheet.create(
  Object.fromEntries(Object.keys(TEXT_STYLES).map((variant) => [variant, textStyle(variant)])),
);

export const shared = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  pressed: { backgroundColor: colors.pressed },
  mirrored: { transform: [{ scaleX: -1 }] },
  disabled: { opacity: 0.45 },
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
    color: colors.text,
    ...fonts.regular,
    fontSize: typography.body.fontSize,
    ...Platform.select({ web: { textAlign: 'start' } }),
  },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
});
