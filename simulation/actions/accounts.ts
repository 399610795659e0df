import { onScreen } from "../offers";

export default onScreen((tab, { server, time }) => {
  const { app, person, userId, isNameOnly, room } = tab;
  if (tab.showsRoom || app.useSessionStore.getState().stage === "restoring")
    return [];
  const signIn = {
    name: "Sign in",
    isModal: true,
    run: () => tab.signIn(person.accountId),
  };
  if (!userId) return [{ ...signIn, weight: 0.2 }];
  return [
    {
      name: "Sign out",
      weight: isNameOnly ? 0.7 : 0.25,
      crossing: "sign-out",
      run: app.signOut,
    },
    isNameOnly && {
      ...signIn,
      weight: room || tab.store.ending ? 5 : 0.7,
      crossing: "merge",
    },
    isNameOnly && {
      name: "Create account",
      weight: room ? 2 : 0.2,
      isModal: true,
      crossing: "merge",
      run: async () =>
        tab.signIn(await time.standStillFor(server.createAccount(null))),
    },
  ];
});
