// Shared by the app and the server-rendered pages.
export const lightColors = {
  canvas: '#F6F7F9',
  surface: '#FFFFFF',
  muted: '#EEF0F3',
  border: '#E1E4E9',
  control: '#848B98',
  text: '#14171F',
  secondary: '#5B6372',
  accent: '#2650D4',
  accentTint: '#ECF1FE',
  onAccent: '#FFFFFF',
  success: '#14713F',
  successTint: '#E7F5EC',
  warning: '#935400',
  warningTint: '#FDF3DF',
  danger: '#BC2530',
  dangerTint: '#FDECEC',
  backdrop: 'rgba(13, 15, 19, 0.4)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  canvas: '#0D0F13',
  surface: '#15181E',
  muted: '#20242C',
  border: '#2A2F39',
  control: '#6C7585',
  text: '#EDEFF3',
  secondary: '#9CA5B4',
  accent: '#8CA8FF',
  accentTint: '#1B2545',
  onAccent: '#0D0F13',
  success: '#5FCB8E',
  successTint: '#142B20',
  warning: '#EBB253',
  warningTint: '#302512',
  danger: '#FF8D8D',
  dangerTint: '#371B1E',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};
