export const LANDING_THEMES = ['plain', 'editorial', 'console'] as const;

export type LandingTheme = (typeof LANDING_THEMES)[number];

export const LANDING_THEME_LABELS: Record<LandingTheme, string> = {
  plain: 'Plain',
  editorial: 'Editorial',
  console: 'Console',
};

/** Shared by the server-rendered pages and the app's preview. */
export const LANDING_THEME_COLORS = {
  plain: {
    page: '#F6F7F9',
    surface: '#FFFFFF',
    text: '#14171F',
    secondary: '#5B6372',
    accent: '#2650D4',
    onAccent: '#FFFFFF',
    border: '#E1E4E9',
    control: '#848B98',
  },
  editorial: {
    page: '#F8F2E6',
    surface: '#F8F2E6',
    text: '#2A2018',
    secondary: '#685A4B',
    accent: '#7C2A1E',
    onAccent: '#F8F2E6',
    border: '#D9CDB8',
    control: '#8A7B69',
  },
  console: {
    page: '#0C0F0D',
    surface: '#0C0F0D',
    text: '#EAF2EA',
    secondary: '#9AA89C',
    accent: '#B6F05A',
    onAccent: '#0C0F0D',
    border: '#2B352D',
    control: '#67756A',
  },
} satisfies Record<LandingTheme, Record<string, string>>;
