import Notice from "../../../components/Notice";
import { useRoomNews } from "../../../hooks/booth/useRoomNews";
import type { BoothRoom } from "../../../types/booth";
import { roomNewsWordsOf } from "../../../utils/words/boothWords";

interface RoomNoticeProps {
  room: BoothRoom;
  hasPicture: boolean;
}

/** Says why the shoot stopped, and offers a host who has removed someone a new code. */
export default function RoomNotice({ room, hasPicture }: RoomNoticeProps) {
  const news = useRoomNews();
  if (!news) return null;
  const { hasRemoved, renewal, dismiss } = news;
  return (
    <Notice
      message={roomNewsWordsOf(news, room, hasPicture)}
      action={
        hasRemoved
          ? {
              label: "Get a new code",
              busy: renewal.busy,
              onPress: () => void renewal.run(),
            }
          : null
      }
      onDismiss={dismiss}
      className="mx-4 mt-2"
    />
  );
}
