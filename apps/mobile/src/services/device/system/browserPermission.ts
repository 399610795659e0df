/** What a browser would do if asked, without asking. Android's WebView and Firefox before 132 won't say. */
export async function permissionOf(
  name: "camera" | "microphone",
): Promise<PermissionState> {
  try {
    return (await navigator.permissions.query({ name })).state;
  } catch {
    return "prompt";
  }
}
