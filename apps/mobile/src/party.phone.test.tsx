import { waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { library } from "../test/native/library";
import { fill, launchApp, press, sees, withFriends } from "../test/wholeApp";

withFriends();

test("Olga hosts a party, prints its card, opens its screen and sits down after the notice", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);
  launchApp();
  await press("Create account");
  await fill("Email", "olga@example.org");
  await fill("Password", "a long enough password");
  await press("Create account");
  await fill("Display name", "Olga");
  await press("Continue");

  await press(/Host a party/);
  await fill("Title", "Mia turns 30");
  await press("Start party");
  await press(/Table card/);
  await press(/Print/);
  await waitFor(() =>
    expect(library.shared).toEqual([expect.stringMatching(/^file:.*\.png$/)]),
  );
  await press("Back");

  await press(/Show on a screen/);
  await sees("The screen's link");
  expect(openURL).not.toHaveBeenCalled();
  await press(/Open on this device/);
  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/\/screen#./));
  await press("Done");

  await press("More");
  await press(/Take a seat yourself/);
  await sees(/Your strip is shown at the party/);
  await press("Sit down");
  await sees("Party booth");
});
