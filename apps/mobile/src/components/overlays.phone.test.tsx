import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import Button from "./Button";
import ConfirmDialog from "./ConfirmDialog";
import OverlayHost from "./OverlayHost";
import PagedList from "./PagedList";
import Sheet from "./Sheet";

const button = (name) => screen.getByRole("button", { name });
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("only the newest overlay can be reached, and Back closes it unless it is busy", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const pressBack = () => listen.mock.lastCall[1]();
  const [onClose, onCancel] = [jest.fn(), jest.fn()];
  const app = (dialog) => (
    <>
      <Button label="Share" onPress={jest.fn()} />
      <Sheet visible title="Open booth" onClose={onClose} />
      <ConfirmDialog
        title="Leave?"
        confirmLabel="Leave"
        onCancel={onCancel}
        {...dialog}
      />
    </>
  );
  render(app({ visible: false }), { wrapper: OverlayHost });
  expect(screen.queryByRole("button", { name: "Share" })).toBeNull();

  screen.rerender(app({ visible: true, busy: true }));
  await pass(1000);
  expect(screen.queryByText("Open booth")).toBeNull();
  expect(button("Cancel")).toBeDisabled();
  expect(pressBack()).toBe(true);
  expect(onCancel).not.toHaveBeenCalled();

  screen.rerender(app({ visible: true }));
  pressBack();
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

test("a second tap, and a tap on a row that has just moved, are ignored for a moment", async () => {
  const join = jest.fn();
  const lobby = (hosts) => (
    <PagedList
      items={hosts}
      keyOf={(host) => host}
      renderItem={(host) => <Button label={host} onPress={() => join(host)} />}
      empty={null}
    />
  );
  render(lobby(["Ada"]), { wrapper: OverlayHost });
  await pass(500);
  fireEvent.press(button("Ada"));
  await pass(350);
  fireEvent.press(button("Ada"));
  await pass(500);

  screen.rerender(lobby(["Ben", "Ada"]));
  await pass(350);
  for (const host of ["Ben", "Ada"]) {
    expect(button(host)).toBeDisabled();
    fireEvent.press(button(host));
  }
  await pass(150);
  fireEvent.press(button("Ben"));
  expect(join.mock.calls).toEqual([["Ada"], ["Ben"]]);
});
