import { render, screen, userEvent } from "@testing-library/react-native";
import {
  requestPermissionsAsync,
  saveToLibraryAsync,
} from "expo-media-library/legacy";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";
import ExportButtons from "./ExportButtons";

/** Each copy's address, and the file that it was made from. */
const mockCopies = new Map();

jest.mock("expo-media-library/legacy", () => ({
  requestPermissionsAsync: jest.fn(),
  saveToLibraryAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("../../services/appClient", () => ({
  client: { strips: { find: async () => mockStrip } },
  media: {
    uriOf: async (path) => `file:///media/${path.split("/").at(-1)}.jpg`,
  },
}));
jest.mock("expo-file-system", () => ({
  File: class {
    parentDirectory = "file:///media";
    constructor(...parts) {
      this.uri = parts.join("/");
      this.exists = mockCopies.has(this.uri);
    }
    delete = () => mockCopies.delete(this.uri);
    copySync(target) {
      if (mockCopies.has(target.uri))
        throw new Error("Destination already exists");
      mockCopies.set(target.uri, this.uri);
    }
  },
}));

const mockStrip = {
  id: "abcd-ef",
  shotOn: "2027-01-06",
  cover: "/api/cover",
  print: "/api/print",
};
const press = (name) => userEvent.press(screen.getByRole("button", { name }));

beforeEach(() => jest.clearAllMocks());

test("Share hands the system a well-named local file, every time", async () => {
  render(<ExportButtons strip={mockStrip} format="cover" />);
  await press("Share");
  await press("Share");
  const copy = "file:///media/strip-2027-01-06-abcd-cover.jpg";
  expect(shareAsync.mock.calls.map(([uri]) => uri)).toEqual([copy, copy]);
  expect(mockCopies.get(copy)).toBe("file:///media/cover.jpg");
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test("Save asks only to add photos, and after a denial leads to Settings until it is allowed", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  render(<ExportButtons strip={mockStrip} format="print" />);
  await press("Save to library");
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(await screen.findByText("Allow Photos to save")).toBeOnTheScreen();
  expect(saveToLibraryAsync).not.toHaveBeenCalled();
  await press("Open Settings");
  expect(openSettings).toHaveBeenCalled();

  requestPermissionsAsync.mockResolvedValue({ granted: true });
  await press("Save to library");
  expect(mockCopies.get(saveToLibraryAsync.mock.lastCall[0])).toBe(
    "file:///media/print.jpg",
  );
  expect(screen.queryByText("Allow Photos to save")).toBeNull();
});
