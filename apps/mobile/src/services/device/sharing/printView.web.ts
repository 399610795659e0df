/** `OnPaper` has chosen what the browser prints. */
export const printView = (): Promise<void> => Promise.resolve(print());
