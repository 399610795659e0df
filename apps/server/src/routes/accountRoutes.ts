import {
  accountApi,
  handoverApi,
  inviteApi,
  siteApi,
  socialApi,
} from "@booth/protocol";
import type { Services } from "../services";
import type { Route } from "./router";

export function accountRoutes(
  route: Route,
  {
    handovers,
    merges,
    nameOnly,
    passwords,
    profiles,
    resets,
    sessions,
    site,
    social,
    accountStatus,
  }: Services,
) {
  route(siteApi.site, () => site.describe());

  route(accountApi.signUp, (call) => passwords.signUp(call.body, call));
  route(accountApi.signIn, (call) => passwords.signIn(call.body, call));
  route(socialApi.socialSignIn, ({ body }) => social.signIn(body));
  route(accountApi.signOut, async ({ body }) => {
    await sessions.revoke(body.token);
    return {};
  });

  route(inviteApi.status, ({ params, address }) =>
    nameOnly.status(params.code, address),
  );
  route(inviteApi.sitDown, ({ params, body, address }) =>
    nameOnly.sitDown(params.code, body, address),
  );
  route(accountApi.merge, ({ body }) => merges.merge(body));

  route(handoverApi.begin, ({ caller }) => handovers.begin(caller));
  route(handoverApi.owner, ({ body }) => handovers.owner(body.code));
  route(handoverApi.finish, ({ body, requestKey }) =>
    handovers.finish(body.code, requestKey),
  );

  route(accountApi.askForReset, async ({ body, address }) => {
    await resets.mailLink(body.email, address);
    return {};
  });
  route(accountApi.checkResetLink, ({ body, requestKey }) =>
    resets.check(body.token, requestKey),
  );
  route(accountApi.resetPassword, (call) =>
    resets.reset(call.body.token, call.body.password, call),
  );
  route(accountApi.changePassword, async (call) => {
    await passwords.changePassword(call.body, call);
    return {};
  });
  route(accountApi.changeEmail, (call) =>
    passwords.changeEmail(call.body, call),
  );
  route(
    accountApi.deleteAccount,
    async (call) => ({
      isComplete: await accountStatus.delete(call.caller.userId, call),
    }),
    async (refusal, secrets) => ({
      isComplete: await accountStatus.recoverDeletion(refusal, secrets),
    }),
  );

  route(accountApi.me, ({ caller }) => profiles.me(caller));
  route(accountApi.saveProfile, ({ caller, body }) =>
    profiles.rename(caller, body.displayName),
  );
  route(accountApi.savePortrait, ({ caller, body }) =>
    profiles.setPortrait(caller, body),
  );
  route(accountApi.removePortrait, ({ caller }) =>
    profiles.setPortrait(caller, null),
  );
  route(accountApi.portrait, ({ params }) =>
    profiles.readPortrait(params.personId, params.portraitId),
  );
}
