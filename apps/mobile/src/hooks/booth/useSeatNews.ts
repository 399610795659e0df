import type { Booth } from "@booth/protocol";
import { useState } from "react";
import { seatNews } from "../../utils/words/seatNews";

/** The latest change to the seats, in words for a screen reader. */
export function useSeatNews(booth: Booth): string {
  const [told, setTold] = useState({ booth, news: "" });
  if (told.booth !== booth) {
    setTold({ booth, news: seatNews(told.booth, booth) || told.news });
  }
  return told.news;
}
