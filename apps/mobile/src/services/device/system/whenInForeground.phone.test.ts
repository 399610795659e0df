import { AppState } from "react-native";
import { whenInForeground } from "./whenInForeground";

test("what happens in the background waits for the person, and happens once", () => {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  function turn(state) {
    AppState.currentState = state;
    for (const listener of listeners) listener(state);
  }
  const act = jest.fn();

  turn("background");
  whenInForeground(act);
  turn("inactive");
  expect(act).not.toHaveBeenCalled();
  for (const state of ["active", "background", "active"]) turn(state);
  expect(act).toHaveBeenCalledTimes(1);

  whenInForeground(act);
  expect(act).toHaveBeenCalledTimes(2);
});
