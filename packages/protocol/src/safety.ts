import { z } from "zod";
import { Done, Id, type Endpoint } from "./endpoint";
import { Person } from "./person";

export const ReportReason = z.enum([
  "no_consent",
  "sexual",
  "abuse",
  "spam",
  "other",
]);
export type ReportReason = z.infer<typeof ReportReason>;

export const REPORT_NOTE_LIMIT = 500;

export const ReportSubject = z.object({
  kind: z.enum(["strip", "person"]),
  id: Id,
});
export type ReportSubject = z.infer<typeof ReportSubject>;

export const Report = z.object({
  subject: ReportSubject,
  reason: ReportReason,
  note: z
    .string()
    .trim()
    .max(REPORT_NOTE_LIMIT, `Use at most ${REPORT_NOTE_LIMIT} characters.`)
    // PostgreSQL cannot store this character.
    .overwrite((note) => note.replaceAll("\0", "")),
});
export type Report = z.infer<typeof Report>;

const PersonParams = z.object({ personId: Id });
const Blocked = z.object({ people: z.array(Person) });

export const safetyApi = {
  report: {
    method: "POST",
    path: "/api/reports",
    summary: "Report a strip or a person to the operator",
    access: "person",
    body: Report,
    reply: Done,
  },
  blocked: {
    method: "GET",
    path: "/api/blocks",
    summary: "The people whom I have blocked, the latest first",
    access: "person",
    reply: Blocked,
  },
  block: {
    method: "PUT",
    path: "/api/blocks/:personId",
    summary: "Block a person",
    access: "person",
    params: PersonParams,
    reply: Blocked,
  },
  unblock: {
    method: "DELETE",
    path: "/api/blocks/:personId",
    summary: "Unblock a person",
    access: "person",
    params: PersonParams,
    reply: Blocked,
  },
} as const satisfies Record<string, Endpoint>;
