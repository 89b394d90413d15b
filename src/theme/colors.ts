/** The same in both schemes: the mark, the key tag and the camera's dark ground. */
const constant = {
  brand: '#0F5C4D',
  brass: '#F2C96B',
  onBrass: '#1C1917', // 11.1 on brass
  camera: '#1C1917',
  onCamera: '#FAFAF9', // 16.7 on camera
};

// Beside each ink is its contrast on the weakest ground that it is used on.
export const lightColors = {
  ...constant,
  page: '#FAFAF9',
  card: '#FFFFFF',
  well: '#F5F5F4',
  text: '#1C1917', // 16.0 on well
  textSecondary: '#57534E', // 7.0 on well
  hairline: '#E7E5E4',
  outline: '#78716C', // 4.4 on well; a control's edge needs 3
  accent: '#0F5C4D', // 6.7 on its tint
  onAccent: '#FFFFFF', // 7.9 on accent
  accentTint: '#DDF1EA',
  warning: '#8A4B08', // 6.0 on its tint
  warningTint: '#FDF0D5',
  danger: '#B42318', // 5.5 on its tint
  onDanger: '#FFFFFF', // 6.6 on danger
  dangerTint: '#FDE7E4',
  /** The dot that marks the phone's own place on a map. */
  you: '#2563EB',
  backdrop: 'rgba(28, 25, 23, 0.5)',
  pressed: 'rgba(120, 113, 108, 0.2)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...constant,
  page: '#0C0A09',
  card: '#1C1917',
  well: '#292524',
  text: '#FAFAF9', // 14.5 on well
  textSecondary: '#A8A29E', // 6.0 on well
  hairline: '#33302D',
  outline: '#78716C', // 3.2 on well
  accent: '#6FD3B5', // 7.6 on its tint
  onAccent: '#06281F', // 8.8 on accent
  accentTint: '#12332A',
  warning: '#F5C56B', // 8.6 on its tint
  warningTint: '#3A2A0E',
  danger: '#FDA29B', // 8.0 on its tint
  onDanger: '#42160F', // 8.0 on danger
  dangerTint: '#42160F',
  you: '#60A5FA',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  pressed: 'rgba(120, 113, 108, 0.3)',
};

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';
export type Tones = Record<Tone, { ink: string; tint: string }>;

export function tonesOf(colors: Colors): Tones {
  return {
    neutral: { ink: colors.textSecondary, tint: colors.well },
    accent: { ink: colors.accent, tint: colors.accentTint },
    warning: { ink: colors.warning, tint: colors.warningTint },
    danger: { ink: colors.danger, tint: colors.dangerTint },
  };
}
