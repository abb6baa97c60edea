import type { TextStyle } from "react-native";

// JSON, so that the app's config and the icon script read the same values.
import palette from "./palette.json";

export const colors = palette;
export type ColorName = keyof typeof colors;

export const avatarColors = [
  "#6366f1",
  "#8b5cf6",
  "#ec4899",
  "#f59e0b",
  "#10b981",
  "#06b6d4",
  "#3b82f6",
];

/** A state's colour, with the soft fill that it stays readable on. */
export const tones = {
  neutral: { color: "secondary", fill: colors.highlight },
  accent: { color: "accent", fill: colors.accentTint },
  success: { color: "success", fill: colors.successTint },
  warning: { color: "warning", fill: colors.warningTint },
  danger: { color: "danger", fill: colors.dangerTint },
} as const satisfies Record<string, { color: ColorName; fill: string }>;
export type Tone = keyof typeof tones;

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: "700" },
  title: { fontSize: 24, lineHeight: 32, fontWeight: "700" },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: "700" },
  body: { fontSize: 15, lineHeight: 22, fontWeight: "400" },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: "600" },
  small: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: "500" },
  captionStrong: { fontSize: 11, lineHeight: 14, fontWeight: "700" },
  // Below 16, Safari on a phone zooms the page when a field takes focus.
  input: { fontSize: 16, fontWeight: "400" },
} as const satisfies Record<string, TextStyle>;

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = { tag: 6, control: 10, card: 14, panel: 20, pill: 999 } as const;

export const sizes = {
  target: 44,
  field: 48,
  header: 52,
  row: 56,
  content: 800,
  narrowContent: 440,
  icon: { sm: 16, md: 20, lg: 24, xl: 40 },
  avatar: { xs: 28, sm: 36, md: 40, lg: 48, xl: 64, hero: 120 },
} as const;

/** For whatever floats over a screen. */
export const shadow = `0 4px 16px ${colors.backdrop}`;

/** For a browser's own controls, which don't inherit the app's font. */
export const browserFont =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

export const opacity = { pressed: 0.7, pending: 0.88, disabled: 0.55 } as const;

export const motion = { spring: { damping: 28, stiffness: 300, mass: 0.6 } } as const;
