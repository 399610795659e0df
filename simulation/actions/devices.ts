import { CAMERAS, Device } from "../app/device";
import { forEveryone } from "../offers";

export default forEveryone((tab) => {
  const { person, device, userId, room, shoot } = tab;
  // Most happens to those who have something to lose.
  const risk = !room
    ? 0.05
    : shoot.isRecording || shoot.voiceSave || tab.pending.size > 0
      ? 3
      : 1;
  return [
    {
      name: "reloads",
      weight: 0.3 * risk,
      crossing: "reload",
      run: () => person.reload(),
    },
    tab.isInForeground
      ? {
          name: "goes to another app",
          weight: 0.2 * risk,
          crossing: "another app",
          run: () => tab.setInForeground(false),
        }
      : {
          name: "comes back to the app",
          weight: 4,
          isWayOn: true,
          run: () => tab.setInForeground(true),
        },
    ...(person.otherTab
      ? [
          {
            name: "turns to the other tab",
            weight: risk,
            crossing: "second tab",
            run: () => person.switchTabs(),
          },
          {
            name: "closes the other tab",
            weight: 0.2,
            run: () => person.closeOtherTab(),
          },
        ]
      : [
          {
            name: "opens a second tab",
            weight: 0.15 * risk,
            crossing: "second tab",
            run: () => void person.openTab(device),
          },
          userId === person.accountId && {
            name: "signs in on a second device",
            weight: 0.1 * risk,
            crossing: "second tab",
            run: () => person.openTab(new Device()).signIn(userId),
          },
        ]),
    ...CAMERAS.map(
      (camera) =>
        camera !== device.camera && {
          name: "has a camera that is",
          about: camera,
          weight: (camera === "refused" ? 0.03 : 0.1) * risk,
          crossing: camera === "quick" ? undefined : "slow or no camera",
          run: () => (device.camera = camera),
        },
    ),
  ];
});
