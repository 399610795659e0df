/** A phone's screen reader goes by where rows are on the screen, so they need no sorting. */
export const sortRows: (
  list: { getScrollableNode(): unknown } | null,
) => void = () => {};
