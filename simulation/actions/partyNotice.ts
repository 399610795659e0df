import { forEveryone } from "../offers";

export default forEveryone(({ store: { partyQuestion }, isInForeground }) => {
  if (!partyQuestion || !isInForeground) return [];
  const { party, choose } = partyQuestion;
  return [
    {
      name: "Sit down",
      weight: 15,
      isEssential: true,
      showsPartyNotice: true,
      run: () => choose("sitDown"),
    },
    !party?.isBooth && {
      name: "Our own booth",
      weight: 5,
      showsPartyNotice: true,
      run: () => choose("ownBooth"),
    },
    {
      name: "closes the party's notice",
      weight: 1,
      isWayOn: true,
      run: () => choose(null),
    },
  ];
});
