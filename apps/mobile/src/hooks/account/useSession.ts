import { signOut, useSessionStore } from "../../stores/session";

export function useSession() {
  return { ...useSessionStore(), signOut };
}

export function useIsNameOnly(): boolean {
  return useSessionStore(({ account }) => account?.isNameOnly ?? false);
}
