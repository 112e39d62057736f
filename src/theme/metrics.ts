export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { chip: 10, field: 12, card: 16, sheet: 24, pill: 999 } as const;

/** The least width and height of a control. */
export const touchSize = 44;

/** The app never grows wider than a large phone. */
export const columnWidth = 480;

/** Far enough that a gloved tap which slides is not taken for a swipe. */
export const swipeDistance = 36;
