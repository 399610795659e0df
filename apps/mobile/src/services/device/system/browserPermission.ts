/** What a browser would do if asked, without asking. Firefox before 132 won't say. */
export function permissionOf(
  name: "camera" | "microphone",
): Promise<PermissionState> {
  return navigator.permissions.query({ name }).then(
    ({ state }) => state,
    () => "prompt",
  );
}
