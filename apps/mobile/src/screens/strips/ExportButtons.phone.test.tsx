import { jpegWithDpi } from "@booth/protocol";
import { render, screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";
import { readFile } from "../../../test/native/disk";
import { library } from "../../../test/native/library";
import { permissions } from "../../../test/native/permissions";
import { client, media } from "../../services/appClient";
import ExportButtons from "./ExportButtons";

const strip = {
  id: "abcd-ef",
  shotOn: "2027-01-06",
  cover: "/api/cover",
  print: "/api/print",
  members: [],
};
const COVER = Uint8Array.of(0xff, 0xd8, 1);
const PRINT = Uint8Array.of(0xff, 0xd8, 2);
const press = (name) => userEvent.press(screen.getByRole("button", { name }));

beforeAll(() => {
  jest.spyOn(client.strips, "find").mockResolvedValue(strip);
  media.prime(strip.cover, COVER);
  media.prime(strip.print, PRINT);
});

test("Share hands the system a well-named local file, every time", async () => {
  render(<ExportButtons strip={strip} format="cover" />);
  await press("Share");
  await press("Share");
  const copy = expect.stringMatching(/\/strip-2027-01-06-abcd-cover\.jpg$/);
  expect(library.shared).toEqual([copy, copy]);
  expect(readFile(library.shared[1])).toEqual(COVER);
  expect(permissions.photos.prompts).toBe(0);
});

test("Save asks only to add photos, and after a denial leads to Settings until it is allowed", async () => {
  permissions.photos.allows = false;
  render(<ExportButtons strip={strip} format="print" />);
  await press("Save to library");
  expect(await screen.findByText("Allow Photos to save")).toBeOnTheScreen();
  await press("Open Settings");
  expect(Linking.openSettings).toHaveBeenCalled();

  permissions.photos.reset("granted");
  await press("Save to library");
  expect(library.saved).toEqual([jpegWithDpi(PRINT, 300)]);
  expect(screen.queryByText("Allow Photos to save")).toBeNull();
});
