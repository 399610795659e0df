import type { ReportReason, ReportSubject } from "@booth/protocol";

export interface ReportRow {
  reporterId: string;
  subjectKind: ReportSubject["kind"];
  subjectId: string;
  reason: ReportReason;
  note: string;
  createdAt: number;
}

export interface SafetyTables {
  blocks: { userId: string; blockedId: string; createdAt: number };
  reports: ReportRow;
}
