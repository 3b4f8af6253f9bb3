/** The colours of every export. Paper has no dark theme, and Office wants them without a `#`. */
export const INK = {
  text: '17171C',
  muted: '63636E',
  line: 'E6E4DF',
  tint: 'F7F6F3',
  accent: '4F46E5',
  softAccent: 'EAE8FD',
  lightAccent: 'A5A0FF',
  deepAccent: '29264D',
  white: 'FFFFFF',
} as const;
