import type { Booth, Size, StripFormat } from "@booth/protocol";
import type { RefObject } from "react";
import type { ViewInstance } from "react-native";

/** What is drawn on a strip. */
export type StripContent = Pick<
  Booth,
  "frameStyleId" | "stickers" | "seats" | "shotOn"
>;

type ViewRef = RefObject<ViewInstance | null>;

/** The views that are drawn out of sight, for capturing. */
export type RenderViews = Record<StripFormat, ViewRef> &
  Pick<ViewCapture, "widthOf">;

export interface ViewCapture {
  /** How wide to lay out a view, so that capturing it enlarges nothing. */
  widthOf: (size: Size) => number;
  /** A JPEG of exactly this size, as base64. */
  capture(view: ViewRef, size: Size): Promise<string>;
}

/** A picture in the media cache, and the name that it leaves the app under. */
export interface OutgoingPicture {
  uri: string;
  fileName: string;
}

export interface PictureExport {
  /** A browser with no share sheet downloads instead. */
  share(picture: OutgoingPicture): Promise<"offered" | "downloaded">;
  save(picture: OutgoingPicture): Promise<"saved" | "downloaded" | "denied">;
  /** Where a denial is undone. A browser never denies. */
  openSettings?: () => void;
}
