import { accountApi, pathOf, type Person } from "@booth/protocol";

export const PERSON_COLUMNS = [
  "users.id as personId",
  "users.displayName",
  "users.portraitId",
] as const;

export interface PersonRow {
  personId: string;
  displayName: string | null;
  portraitId: string | null;
}

export const toPerson = ({
  personId,
  displayName,
  portraitId,
}: PersonRow): Person => ({
  id: personId,
  displayName: displayName ?? "",
  portrait: portraitId && pathOf(accountApi.portrait, { personId, portraitId }),
});
