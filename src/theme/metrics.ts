export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 8, card: 12, sheet: 16, pill: 999 } as const;

/** Least heights: of anything that can be tapped, and of a button or field. */
export const size = { target: 44, control: 52 } as const;
