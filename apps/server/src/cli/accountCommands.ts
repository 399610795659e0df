import { OperatorError } from "../config/operatorError";
import type { OperatorCommand } from "./command";

const nameOf = (user: { id: string; displayName: string | null }) =>
  user.displayName === null ? user.id : `${user.id} (${user.displayName})`;

export const accountCommands: OperatorCommand[] = [
  {
    usage: "reset-password EMAIL|ID",
    summary: "Print a link with which the person chooses a new password",
    async run({ services, print }, who) {
      const user = await services.accountStatus.find(who);
      if (user.standing !== "active" || !user.email) {
        throw new OperatorError(
          "This account is suspended, or has no email to sign in with.",
        );
      }
      print(
        `Send this to ${user.email} and nobody else. It works once, for an hour.`,
      );
      print(await services.resets.makeLink(user.id));
    },
  },
  {
    usage: "suspend EMAIL|ID",
    summary: "Sign a person out everywhere, and keep them out",
    async run({ services: { accountStatus }, print }, who) {
      const user = await accountStatus.find(who);
      await accountStatus.suspend(user.id);
      print(`Suspended ${nameOf(user)}.`);
    },
  },
  {
    usage: "unsuspend EMAIL|ID",
    summary: "Let a suspended person sign in again",
    async run({ services: { accountStatus }, print }, who) {
      const user = await accountStatus.find(who);
      if (user.standing !== "suspended") {
        throw new OperatorError("This account is not suspended.");
      }
      await accountStatus.unsuspend(user.id);
      print(`${nameOf(user)} can sign in again.`);
    },
  },
  {
    usage: "delete-account EMAIL|ID",
    summary: "Delete an account for good, and blank its cuts in every strip",
    async run({ services: { accountStatus }, print }, who) {
      const user = await accountStatus.find(who);
      if (!(await accountStatus.delete(user.id))) {
        throw new OperatorError(
          "The account is closed, but some of its pictures remain. The server will keep trying.",
        );
      }
      print(`Deleted ${nameOf(user)}.`);
    },
  },
];
