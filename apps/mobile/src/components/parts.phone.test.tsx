import { Refusal } from "@booth/protocol";
import { render, screen, userEvent } from "@testing-library/react-native";
import AppText from "./AppText";
import Button from "./Button";
import ChoiceRow from "./ChoiceRow";
import CrashGuard from "./CrashGuard";
import { MediaContext } from "./MediaContext";
import PagedList from "./PagedList";
import Picture from "./Picture";

test("a busy or disabled button ignores presses", async () => {
  const onPress = jest.fn();
  for (const state of [{ busy: true }, { disabled: true }, {}]) {
    render(<Button label="Open" onPress={onPress} {...state} />);
    await userEvent.press(screen.getByRole("button", { name: "Open" }));
  }
  expect(onPress).toHaveBeenCalledTimes(1);
});

test("a choice row is a radio that says whether it is chosen", () => {
  render(<ChoiceRow label="Lobby" selected onSelect={jest.fn()} />);
  expect(screen.getByRole("radio", { name: "Lobby" })).toBeChecked();
});

test("a picture that failed loads again on coming back online", async () => {
  const uriOf = jest
    .fn()
    .mockRejectedValueOnce(new Refusal("offline"))
    .mockResolvedValue("file:///cover.jpg");
  const source = { uriOf, peek: () => undefined };
  const picture = (online) => (
    <MediaContext value={{ source, online }}>
      <Picture path="/api/cover" label="Cover" />
    </MediaContext>
  );
  render(picture(false));
  await screen.findByLabelText("This picture didn't load");
  screen.rerender(picture(true));
  expect(await screen.findByLabelText("Cover")).toBeOnTheScreen();
});

test("a list keeps its items when a later page fails, and offers to try again", async () => {
  const onRetry = jest.fn();
  render(
    <PagedList
      items={["First strip"]}
      keyOf={(item) => item}
      renderItem={(item) => <AppText>{item}</AppText>}
      empty={null}
      hasMore
      error={new Refusal("offline")}
      onRetry={onRetry}
    />,
  );
  expect(screen.getByText("First strip")).toBeOnTheScreen();
  await userEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(onRetry).toHaveBeenCalledTimes(1);
});

test("a screen that throws leaves a way to go on", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  let broken = true;
  function Fragile() {
    if (broken) throw new Error("A bug");
    return <AppText>Booths</AppText>;
  }
  render(<Fragile />, { wrapper: CrashGuard });
  broken = false;
  await userEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(screen.getByText("Booths")).toBeOnTheScreen();
});
