export const lightColors = {
  background: '#E4F1EF',
  surface: '#FFFFFF',
  text: '#0E2F35',
  textSecondary: '#4F6467',
  divider: '#D9E5E3',
  primary: '#0F7577',
  primaryContainer: '#E0F2F1',
  onPrimary: '#FFFFFF',
  warning: '#8A4B00',
  warningContainer: '#FEF2E6',
  lab: '#1F5FA8',
  labContainer: '#E7F0FB',
  medication: '#7A3E9D',
  medicationContainer: '#F3EAF9',
  critical: '#B71C1C',
  criticalContainer: '#FDE8E8',
  timerBackground: '#0E3C47',
  onTimer: '#FFFFFF',
  timerAccent: '#7FDEDC',
  brand: '#0F7577',
  brandDark: '#0E3C47',
  onBrand: '#FFFFFF',
  backdrop: '#06181BA6',
  shadow: '#0E2F3514',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0B1A1C',
  surface: '#15292C',
  text: '#EAF4F3',
  textSecondary: '#A3B8B9',
  divider: '#274144',
  primary: '#5FD0CE',
  primaryContainer: '#173B3D',
  onPrimary: '#06282A',
  warning: '#FFC37A',
  warningContainer: '#3D2D15',
  lab: '#9CC5FF',
  labContainer: '#1A2F49',
  medication: '#DDB3F5',
  medicationContainer: '#35244A',
  critical: '#FF9C94',
  criticalContainer: '#45201F',
  timerBackground: '#050F10',
  backdrop: '#000000B3',
  shadow: '#0000001A',
};

/** A color that has a matching `<tone>Container` background. */
export type Tone = 'primary' | 'warning' | 'lab' | 'medication' | 'critical';
