import { turnApp } from "../../../../test/native/app";
import { whenInForeground } from "./whenInForeground";

test("what happens in the background waits for the person, and happens once", () => {
  const act = jest.fn();

  turnApp("background");
  whenInForeground(act);
  turnApp("inactive");
  expect(act).not.toHaveBeenCalled();
  for (const state of ["active", "background", "active"]) turnApp(state);
  expect(act).toHaveBeenCalledTimes(1);

  whenInForeground(act);
  expect(act).toHaveBeenCalledTimes(2);
});
