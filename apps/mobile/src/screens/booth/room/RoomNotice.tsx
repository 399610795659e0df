import Notice from "../../../components/Notice";
import { useRoomNews } from "../../../hooks/booth/useRoomNews";
import type { BoothRoom } from "../../../types/booth";
import { roomNewsWordsOf } from "../../../utils/words/boothWords";

interface RoomNoticeProps {
  room: BoothRoom;
  hasPicture: boolean;
}

/** Says who has gone, and what has changed by that. */
export default function RoomNotice({ room, hasPicture }: RoomNoticeProps) {
  const news = useRoomNews();
  if (!news) return null;
  return (
    <Notice
      message={roomNewsWordsOf(news, room, hasPicture)}
      onDismiss={news.dismiss}
      className="mx-4 mt-2"
    />
  );
}
