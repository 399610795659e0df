export const platform = "web";

/** The server that serves the page also serves its newest version. */
export const reloadApp = (): void => location.reload();

export function onUncaughtError(listener: (error: unknown) => void): void {
  addEventListener("error", ({ error }) => listener(error));
  addEventListener("unhandledrejection", ({ reason }) => listener(reason));
}
