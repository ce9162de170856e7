import {breakpoints, spacing} from './tokens';

// The tablet and desktop layouts hold text up to this scale. Larger text needs a wider window for them.
const MAX_MULTI_COLUMN_FONT_SCALE = 1.3;

/** Return the layout flags for a window of `width` points whose text is enlarged by `fontScale`. */
export function selectLayout({width, fontScale}) {
  const layoutWidth = width / Math.max(1, fontScale / MAX_MULTI_COLUMN_FONT_SCALE);
  const isDesktop = layoutWidth >= breakpoints.desktop;
  return {
    // A line holds only a few words, so text needs the full width.
    hasLargeText: width / fontScale < breakpoints.largeText,
    // Fields and buttons that normally sit side by side must stack: a small phone, or enlarged text.
    isCompact: width / fontScale < breakpoints.compact,
    isPhone: layoutWidth < breakpoints.tablet,
    isDesktop,
    isWide: layoutWidth >= breakpoints.wide,
    gutter: isDesktop ? spacing.xl : spacing.lg,
  };
}
