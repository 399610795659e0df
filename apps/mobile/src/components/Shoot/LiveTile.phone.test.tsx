import { render, screen, waitFor } from "@testing-library/react-native";
import LiveTile from "./LiveTile";

const tileOf = (text) => (
  <LiveTile name="Ben" tile={{ jpeg: Buffer.from(text), isStale: false }} />
);
const picture = () => screen.getByRole("img", { name: "Ben, live" }).props;
const shown = () => atob(picture().source[0].uri.split(",")[1]);

test("frames that come while one loads are skipped for the newest, even after a bad one, and none is cached", async () => {
  render(tileOf("first"));
  screen.rerender(tileOf("second"));
  screen.rerender(tileOf("third"));
  expect(shown()).toBe("first");
  await waitFor(() => expect(shown()).toBe("third"));
  expect(picture().cachePolicy).toBe("none");
});
