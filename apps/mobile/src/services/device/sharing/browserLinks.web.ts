export const openPage = (url: string): Promise<unknown> =>
  Promise.resolve(open(url, "_blank", "noopener"));

/** The answer is an attachment, so the page stays while the browser streams it to disk. */
export const downloadFile = (url: string): Promise<unknown> =>
  Promise.resolve(location.assign(url));
