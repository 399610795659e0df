/** Read at once, because the navigator rewrites the address bar when it mounts. */
export function watchOpenedLinks(
  listener: (url: string) => void,
): Promise<void> {
  return Promise.resolve(listener(location.href));
}
