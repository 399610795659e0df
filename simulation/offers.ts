import type { ShootParts } from "../apps/mobile/src/types/shoot";
import type { Tab } from "./app/tab";
import type { Actions, Offer } from "./types";
import type { World } from "./world/world";

type Offers = (Offer | false | null | undefined)[];

/** What each person can do, or have happen to them, whatever their screen shows. */
export const forEveryone =
  (offersTo: (tab: Tab, world: World) => Offers): Actions =>
  (world) =>
    world.people.flatMap(({ tab }) =>
      offersTo(tab, world)
        .filter((offer) => !!offer)
        .filter(
          ({ name }) => ![...tab.pending].some((press) => press.name === name),
        )
        .map((offer) => Object.assign(offer, { tab })),
    );

/** The same, for those who are looking at the app with no dialog over it. */
export const onScreen = (
  offersTo: (tab: Tab, world: World) => Offers,
): Actions =>
  forEveryone((tab, world) => {
    const isCovered =
      tab.isAsked || [...tab.pending].some(({ isModal }) => isModal);
    return tab.isInForeground && !isCovered ? offersTo(tab, world) : [];
  });

/** The same, for those in the waiting room or the shoot. */
export const inRoom = (
  offersTo: (tab: Tab, parts: ShootParts) => Offers,
): Actions =>
  onScreen((tab) => {
    const { parts } = tab;
    return parts ? offersTo(tab, parts) : [];
  });

export const seconds = (ms: number): string => `${ms / 1000} s`;
