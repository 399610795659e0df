import type { Strip } from "@booth/protocol";

export const isMember = ({ members }: Strip, userId: string | null) =>
  members.some(({ person }) => person?.id === userId);
