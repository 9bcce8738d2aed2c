export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(17, 24, 39, 0.05)' },
  floating: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.12)' },
}
