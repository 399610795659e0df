import { View } from "react-native";
import Cover from "../../../components/Shoot/Cover";
import EmptySeat from "../../../components/Shoot/EmptySeat";
import { POSES } from "../../../components/Shoot/poses";
import UploadStatus from "../../../components/Shoot/UploadStatus";
import SitDown from "../../../components/Booth/SitDown";
import { usePose } from "../../../hooks/shoot/usePose";
import { useShootSession } from "../../../hooks/shoot/useShoot";
import { useOnline } from "../../../hooks/useOnline";
import type { ShootParts } from "../../../types/shoot";
import SeatCell from "./SeatCell";
import SeatLabel from "./SeatLabel";

/** The cover as it stands: everyone in their own cell. */
export default function RoomCover({
  side,
  ...parts
}: ShootParts & { side: number }) {
  const { room, shoot } = parts;
  const { booth, mySeat } = room;
  const { poseId } = usePose(booth);
  const { retryUpload } = useShootSession();
  const isOnline = useOnline();
  const showsShots = shoot.stage === "review" || shoot.stage === "locked";
  const pose = poseId && !showsShots ? POSES[poseId] : undefined;

  const seatAt = (index: number) =>
    booth.seats.find((each) => each.index === index);

  function renderLabel(index: number) {
    const seat = seatAt(index);
    return seat && <SeatLabel {...parts} seat={seat} />;
  }

  function renderCell(index: number, cellSide: number) {
    const seat = seatAt(index);
    return (
      <SitDown personId={seat?.person.id}>
        {seat ? (
          <SeatCell
            key={seat.person.id}
            {...parts}
            seat={seat}
            side={cellSide}
            part={pose?.parts[index]}
          />
        ) : (
          <EmptySeat index={index} />
        )}
      </SitDown>
    );
  }

  return (
    // Out of the flow, so that its size follows the room that is left and never decides it.
    <View collapsable={false} className="absolute top-0 self-center">
      <Cover
        frameStyleId={booth.frameStyleId}
        side={side}
        renderCell={renderCell}
        renderLabel={renderLabel}
      />
      {showsShots && !mySeat.cut && (
        <UploadStatus
          upload={shoot.upload}
          isOnline={isOnline}
          onRetry={retryUpload}
        />
      )}
    </View>
  );
}
