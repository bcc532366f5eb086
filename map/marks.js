export const MARK_SIZE = 24;

/** How each kind of point looks: an SVG path in a square of MARK_SIZE, and one of the theme's colours. */
export const MARKS = {
  draft: { color: 'outline', path: 'M12 2.5 22 20.5H2Z' },
  queued: { color: 'accent', path: 'M4 4H20V20H4Z' },
  failed: {
    color: 'danger',
    path: 'M6 2 12 8 18 2 22 6 16 12 22 18 18 22 12 16 6 22 2 18 8 12 2 6Z',
  },
  synced: { color: 'success', path: 'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0Z' },
  entity: { color: 'text', path: 'M12 1.5 22.5 12 12 22.5 1.5 12Z' },
};

export const MARK_KINDS = Object.keys(MARKS);
