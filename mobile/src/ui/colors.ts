export const light = {
  background: '#F7F6F3',
  card: '#FFFFFF',
  line: '#E6E4DF',
  text: '#17171C',
  muted: '#63636E',
  accent: '#4F46E5',
  accentSoft: '#EAE8FD',
  onAccent: '#FFFFFF',
  create: '#BE2C73',
  createSoft: '#F9E8F0',
  write: '#0B7A6E',
  writeSoft: '#E4F3F1',
  speak: '#B4500F',
  speakSoft: '#FBF0E7',
  danger: '#B9232D',
  dangerSoft: '#FBE9EA',
  success: '#14753C',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

export const dark: Colors = {
  background: '#101014',
  card: '#1C1C23',
  line: '#2C2C35',
  text: '#F3F3F6',
  muted: '#A2A2AE',
  accent: '#A5A0FF',
  accentSoft: '#29264D',
  onAccent: '#101014',
  create: '#F58BBD',
  createSoft: '#3A2A38',
  write: '#5BD3C2',
  writeSoft: '#223739',
  speak: '#F7A969',
  speakSoft: '#3A2F2B',
  danger: '#FF8F93',
  dangerSoft: '#3D2226',
  success: '#62D491',
};
