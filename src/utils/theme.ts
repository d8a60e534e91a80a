export const colors = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  fieldBorder: '#CBD5E1',
  primary: '#4F46E5',
  hero: '#1E1B4B',
  text: '#1E293B',
  second: '#64748B',
  secondOnTint: '#475569',
  onDark: '#FFFFFF',
  secondOnDark: '#E0E7FF',
  backdrop: '#0F172A',
} as const;

/** `ink` on `tint` keeps a contrast of 4.5; `wash` is the paler ground of a tile. */
export const tones = {
  brand: { ink: '#4338CA', tint: '#E0E7FF', wash: '#EAEFFE' },
  good: { ink: '#166534', tint: '#DCFCE7', wash: '#E7FBEF' },
  warn: { ink: '#92400E', tint: '#FEF3C7', wash: '#FCF6DC' },
  bad: { ink: '#B91C1C', tint: '#FEE2E2', wash: '#FCECEC' },
  info: { ink: '#075985', tint: '#E0F2FE', wash: '#EAF5FD' },
  plain: { ink: '#475569', tint: '#F1F5F9', wash: '#F1F5F9' },
} as const;
export type Tone = keyof typeof tones;

export const space = {
  xs: 6,
  sm: 10,
  md: 14,
  lg: 20,
  xl: 28,
  gutter: 16,
} as const;

export const radius = {
  input: 10,
  square: 12,
  card: 14,
  tile: 18,
  hero: 24,
  pill: 999,
} as const;

export const size = { target: 44, button: 50, badge: 40, tabBar: 70 } as const;

export const type = {
  pill: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  second: { fontSize: 13, lineHeight: 18, color: colors.second },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 20, fontWeight: '700' },
  header: { fontSize: 18, lineHeight: 23, fontWeight: '800' },
  title: { fontSize: 21, lineHeight: 26, fontWeight: '800' },
  count: { fontSize: 32, lineHeight: 40, fontWeight: '800' },
} as const;

export const cardShadow = '0px 2px 8px rgba(15, 23, 42, 0.05)';
export const floatShadow = '0px 8px 24px rgba(15, 23, 42, 0.22)';
