export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, page: 40 } as const;

export const SIZES = { touchTarget: 48, input: 52, iconTile: 44, tabBar: 64, headerOverlap: 20 } as const;
