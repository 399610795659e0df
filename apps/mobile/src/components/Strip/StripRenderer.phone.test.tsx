import { CENTRED } from "@booth/protocol";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Image } from "react-native";
import { MediaContext } from "../MediaContext";
import StripRenderer from "./StripRenderer";

async function renderJob(
  seatIndexes,
  uriOf = async (path) => `file://${path}`,
) {
  const seats = seatIndexes.map((index) => ({
    index,
    cut: { picture: `/api/${index}`, width: 810, height: 1080, focus: CENTRED },
  }));
  const job = {
    content: {
      frameStyleId: "confetti",
      stickers: ["daisy", null, "unknown"],
      shotOn: "2027-01-06",
      seats,
    },
    widthOf: ({ width }) => width / 3,
    onDrawn: jest.fn(),
    onFail: jest.fn(),
  };
  render(
    <MediaContext
      value={{ source: { peek: () => undefined, uriOf }, online: true }}
    >
      <StripRenderer job={job} />
    </MediaContext>,
  );
  await act(async () => {});
  return job;
}

test("the views are handed over only when each cut has loaded in both, with a missing seat left blank", async () => {
  const job = await renderJob([0, 2, 3]);
  const [last, ...others] = screen.UNSAFE_getAllByType(Image);
  expect(others).toHaveLength(5);
  for (const image of [...others, others[0]]) fireEvent(image, "load");
  expect(job.onDrawn).not.toHaveBeenCalled();
  fireEvent(last, "load");
  expect(job.onDrawn).toHaveBeenCalledTimes(1);
});

test("pictures keep their shape, and the date ignores the system's text size", async () => {
  await renderJob([1]);
  const shapes = screen
    .UNSAFE_getAllByType(Image)
    .map(({ props: { style } }) => style.width / style.height);
  expect(shapes).toEqual([expect.closeTo(0.75), expect.closeTo(0.75)]);
  const date = screen.getByText("6 January 2027", {
    includeHiddenElements: true,
  });
  expect(date).toHaveProp("allowFontScaling", false);
});

test("a cut that cannot be fetched fails the job", async () => {
  const job = await renderJob([0], () =>
    Promise.reject(new Error("No network")),
  );
  expect(job.onFail).toHaveBeenCalled();
});
