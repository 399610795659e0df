import type { PermissionResponse } from "expo";

type Call = () => Promise<PermissionResponse>;

/** Android sends the app to the background for every request, even one that it has already granted. */
export async function obtainPermission(
  look: Call,
  request: Call,
): Promise<boolean> {
  return (await look()).granted || (await request()).granted;
}
