import { writeFile } from "node:fs/promises";
import { OperatorError } from "../config/operatorError";
import type { OperatorCommand } from "./command";

const quoted = (text: string | null) =>
  text === null ? "(deleted)" : JSON.stringify(text);

const reports: OperatorCommand = {
  usage: "reports",
  summary: "List the open reports, oldest first",
  async run({ services, print }) {
    const open = await services.safety.openReports();
    if (open.length === 0) print("There are no open reports.");
    for (const report of open) {
      const { subjectKind, subjectId, subjectName, reason, note } = report;
      const name = subjectKind === "person" ? ` ${quoted(subjectName)}` : "";
      print(
        `${new Date(report.createdAt).toISOString()}  ${subjectKind} ${subjectId}${name}`,
      );
      print(
        `  ${reason}, from ${report.reporterId} ${quoted(report.reporterName)}`,
      );
      if (note) print(`  ${quoted(note)}`);
    }
  },
};

const viewStrip: OperatorCommand = {
  usage: "view-strip STRIP FILE",
  summary: "List a reported strip's members, and save its print as a JPEG",
  async run({ services, print }, stripId, file) {
    const { members, picture } = await services.safety.reportedStrip(stripId);
    await writeFile(file, picture, { flag: "wx", mode: 0o600 }).catch(() => {
      throw new OperatorError(
        `${file} is there already, or cannot be written.`,
      );
    });
    for (const { seatIndex, person } of members) {
      print(
        `Seat ${seatIndex + 1}: ${person.id} ${quoted(person.displayName)}`,
      );
    }
    print(`Saved the print as ${file}.`);
  },
};

const takeDown: OperatorCommand = {
  usage: "take-down STRIP",
  summary: "Delete a strip for everyone, with its cuts, voice tags and reports",
  async run({ services, print }, stripId) {
    await services.cutRemovals.takeDown(stripId);
    print(`Took down strip ${stripId}.`);
  },
};

const dismiss: OperatorCommand = {
  usage: "dismiss ID",
  summary: "Close the reports of a strip or a person",
  async run({ services, print }, subjectId) {
    const count = await services.safety.dismissReports(subjectId);
    if (count === 0)
      throw new OperatorError("No open report is about this id.");
    print(`Closed ${count} ${count === 1 ? "report" : "reports"}.`);
  },
};

export const safetyCommands = [reports, viewStrip, takeDown, dismiss];
