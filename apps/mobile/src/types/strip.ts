import type { Booth, Size, StripFormat } from "@booth/protocol";
import type { RefObject } from "react";
import type { ViewInstance } from "react-native";

/** What is drawn on a strip. */
export type StripContent = Pick<
  Booth,
  "frameStyleId" | "lookId" | "title" | "stickers" | "seats" | "shotOn"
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
  /** For the file to state. A print that was cached long ago does not. */
  dpi?: number;
}

export interface PictureExport {
  /**
   * With no share sheet, a browser is asked to download it instead.
   * It answers `needsTap` once the last tap is too old to open the sheet.
   */
  share(
    picture: OutgoingPicture,
  ): Promise<"offered" | "requested" | "needsTap">;
  /** A browser never says what came of a download that was requested. */
  save(
    picture: OutgoingPicture,
  ): Promise<
    "saved" | "requested" | "denied" | "offered" | "needsTap" | "needsHold"
  >;
  /** What to do in the share sheet, where saving goes through it. */
  saveHint?: string;
  /** Browsers only: an address that a long press can save from, even where `blob:` ones fail. */
  holdableUri?(picture: OutgoingPicture): Promise<string>;
  /** Where a denial is undone. A browser never denies. */
  openSettings?: () => void;
}
