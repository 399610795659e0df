/** A phone carries the app itself, so there is nothing to prepare. */
export function prepareOfflineStart(): void {}
