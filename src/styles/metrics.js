export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = {
  badge: 6,
  compact: 8,
  card: 12,
  sheet: 20,
  hero: 30,
  pill: 999,
};

export const sizes = { touchTarget: 44, control: 56, header: 60 };

export const durations = { short: 140, medium: 220 };
