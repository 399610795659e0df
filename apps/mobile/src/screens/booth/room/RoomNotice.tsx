import Notice from "../../../components/Notice";
import { useRoomNews } from "../../../hooks/booth/useRoomNews";
import type { BoothRoom } from "../../../types/booth";
import { roomNewsWordsOf } from "../../../utils/words/boothWords";
import BoothMatchNotice from "../../party/BoothMatchNotice";

interface RoomNoticeProps {
  room: BoothRoom;
  hasPicture: boolean;
}

/** Says who has gone, and what has changed by that. At a party, it also offers another booth. */
export default function RoomNotice({ room, hasPicture }: RoomNoticeProps) {
  const news = useRoomNews();
  const { party, state } = room.booth;
  return (
    <>
      {news && (
        <Notice
          message={roomNewsWordsOf(news, room, hasPicture)}
          onDismiss={news.dismiss}
          className="mx-4 mt-2"
        />
      )}
      {party && state === "waiting" && <BoothMatchNotice {...room} />}
    </>
  );
}
