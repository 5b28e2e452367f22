export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { small: 6, control: 12, card: 16, sheet: 24, round: 999 };

export const sizes = { touchTarget: 44, field: 48, floatingButton: 56, thumbButton: 72 };

export const shadows = {
  card: '0px 2px 8px rgba(23, 16, 41, 0.06)',
  raised: '0px 6px 18px rgba(23, 16, 41, 0.18)',
};
