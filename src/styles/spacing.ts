export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { control: 8, card: 12, sheet: 20 };

export const sizes = {
  touchTarget: 48,
  largeButton: 56,
  row: 60,
  contentWidth: 720,
  sheetWidth: 560,
};
