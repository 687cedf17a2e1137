import type { Colors } from '@domain-manager/core/theme/colors';

export type ColorName = keyof Colors;

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'secondary', background: 'muted' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};

export type Spacing = 0 | 2 | 4 | 6 | 8 | 12 | 16 | 24 | 32;
export const gutter = 16;
export const radii = { small: 4, control: 8, card: 12 };
export const breakpoints = { desktop: 768, wide: 1440 };
export const paneWidths = { sidebar: 224, detail: 360 };

export const phoneSizes = { row: 60, tableHeader: 36, header: 48, control: 44, icon: 18 };
export const desktopSizes = { row: 36, tableHeader: 32, header: 56, control: 32, icon: 16 };

export const phoneTypography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '600', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '600', letterSpacing: -0.4 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  base: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  compact: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  mono: { fontSize: 12, lineHeight: 18, fontWeight: '400' },
} as const;

export const desktopTypography = { ...phoneTypography, body: phoneTypography.base };

export type TextVariant = keyof typeof phoneTypography;

/** Limits of the text size setting. `compact` is for fixed slots, such as the tab bar and charts. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1.2,
  title: 1.4,
  heading: 1.6,
  body: 2,
  base: 2,
  caption: 2,
  badge: 1.6,
  compact: 1.2,
  mono: 2,
};
