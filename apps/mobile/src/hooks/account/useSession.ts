import { signOut, useSessionStore } from "../../stores/session";

export function useSession() {
  return { ...useSessionStore(), signOut };
}
