import { ADDITIONS, CENTRED } from "@booth/protocol";
import { render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Image } from "react-native";
import { Path } from "react-native-svg";
import StickerArt from "./StickerArt";
import StripRenderer from "./StripRenderer";

test("a render has no cut to wait for, and its date ignores the system's text size", () => {
  const cut = { preview: "/api/0", width: 810, height: 1080, focus: CENTRED };
  const views = {
    cover: createRef(),
    print: createRef(),
    widthOf: ({ width }) => width / 3,
  };
  const content = {
    frameStyleId: "confetti",
    stickers: ["daisy", null, null],
    shotOn: "2027-01-06",
    seats: [{ index: 0, cut }],
  };
  render(<StripRenderer content={content} views={views} />);

  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  expect(views.cover.current.props.style).toMatchObject({
    width: 360,
    height: 360,
  });
  expect(views.print.current.props.style).toMatchObject({
    width: 200,
    height: 600,
  });
  expect(
    screen.getByText("2027.01.06", { includeHiddenElements: true }),
  ).toHaveProp("allowFontScaling", false);
});

test.each(ADDITIONS.filter(({ kind }) => kind === "sticker"))(
  "the $name sticker is drawn from the shared art",
  ({ id }) => {
    render(<StickerArt id={id} />);
    expect(screen.UNSAFE_getAllByType(Path).length).toBeGreaterThan(3);
  },
);

test("a sticker that is newer than the app is left out", () => {
  expect(render(<StickerArt id="unknown" />).toJSON()).toBeNull();
});
