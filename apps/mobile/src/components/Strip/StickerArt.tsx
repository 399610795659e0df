import { stickerSvg } from "@booth/protocol";
import { SvgXml } from "react-native-svg";

/** Fills its parent. */
export default function StickerArt({ id }: { id: string }) {
  return <SvgXml xml={stickerSvg(id)} width="100%" height="100%" />;
}
