import { styleOf } from "@booth/protocol";
import { useEffect, useRef, useState } from "react";
import {
  ScrollView,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Later from "../../../components/Later";
import { LookContext } from "../../../components/Look/LookContext";
import PictureRetry from "../../../components/PictureRetry";
import PressArea from "../../../components/PressArea";
import Concealed from "../../../components/Shoot/Concealed";
import { LABEL_OVERHANG } from "../../../components/Shoot/Cover";
import { useIsTallWindow } from "../../../components/useIsTallWindow";
import { COLORS, COLUMN_WIDTH } from "../../../config/tokens";
import { useRoomNews } from "../../../hooks/booth/useRoomNews";
import { useControls } from "../../../hooks/shoot/useControls";
import { useShoot } from "../../../hooks/shoot/useShoot";
import type { BoothRoom } from "../../../types/booth";
import { isShutterNear } from "../../../utils/shootControls";
import ReconnectingBanner from "../ReconnectingBanner";
import BackdropNotice from "./BackdropNotice";
import CameraDock from "./CameraDock";
import LookRow from "./LookRow";
import RoomCover from "./RoomCover";
import RoomNotice from "./RoomNotice";
import ShootActions from "./ShootActions";
import ShootControls from "./ShootControls";
import ShootHeader from "./ShootHeader";
import WaitingHeader from "./WaitingHeader";
import WaitingPanel from "./WaitingPanel";

const GUTTER = 16;
/** The cover gives way to the controls down to this. After that the page scrolls. */
const SMALLEST_COVER = 196;
/** What the waiting room needs besides the cover, to show the invite without scrolling. */
const AROUND_WAITING_COVER = { guest: 340, host: 372, notice: 88 };

interface RoomViewProps {
  room: BoothRoom;
  /** Goes to the tabs, and keeps the seat. */
  onBack: () => void;
}

/**
 * The waiting room and the shoot, around one cover. It keeps its place in the tree from one to the
 * other, so the camera in it is warm when the countdown starts. The views above it change styles
 * and never classes, which can make NativeWind remount them.
 */
export default function RoomView({ room, onBack }: RoomViewProps) {
  const shoot = useShoot();
  const parts = { room, shoot, controls: useControls(room, shoot) };
  const isShooting = room.booth.state === "shooting";
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isTall = useIsTallWindow();
  const widest = Math.min(width, COLUMN_WIDTH) - 2 * GUTTER;
  const { host, guest, notice } = AROUND_WAITING_COVER;
  const around = (room.isHost ? host : guest) + (useRoomNews() ? notice : 0);
  const leftWhileWaiting = height - insets.top - insets.bottom - around;
  const smallest = Math.max(SMALLEST_COVER, isShooting ? 0 : leftWhileWaiting);
  // The page is the only lamp that a front camera has.
  const isLit = isShooting && isShutterNear(shoot);
  const shootGround = isLit ? COLORS.white : COLORS.black;
  const [coverRoom, setCoverRoom] = useState(widest);

  const page = useRef<ScrollViewInstance>(null);
  const isAiming = shoot.stage === "posing" || shoot.stage === "counting";
  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [isShooting, isAiming]);

  return (
    <View
      testID="room"
      collapsable={false}
      style={{
        flex: 1,
        backgroundColor: isShooting ? shootGround : COLORS.page,
      }}
    >
      {isShooting ? (
        <ShootHeader {...parts} />
      ) : (
        <WaitingHeader room={room} onBack={onBack} />
      )}
      <ReconnectingBanner className="mx-4 my-2" />
      <Concealed when={isLit}>
        <RoomNotice
          room={room}
          hasPicture={Boolean(room.mySeat.cut ?? shoot.picture)}
        />
      </Concealed>
      <LookContext value={room.booth.lookId}>
        <PictureRetry>
          <ScrollView
            ref={page}
            // A page that bounces would take the drag that frames my cut.
            alwaysBounceVertical={false}
            contentContainerStyle={{
              flexGrow: 1,
              gap: LABEL_OVERHANG + (isTall ? 10 : 0),
              paddingHorizontal: GUTTER,
              paddingTop: isShooting ? LABEL_OVERHANG : 12,
              paddingBottom: isShooting && !isTall ? 4 : 12,
            }}
          >
            <View
              collapsable={false}
              // A screen that is covered is laid out at no size.
              onLayout={({ nativeEvent: { layout } }) =>
                layout.height > 0 && setCoverRoom(layout.height)
              }
              style={{
                flexGrow: 100,
                minHeight: Math.min(widest, smallest),
                maxHeight: widest,
              }}
            >
              <RoomCover {...parts} side={Math.floor(coverRoom)} />
            </View>
            <Concealed when={isLit} className="grow">
              <Later>
                <View>
                  <LookRow {...parts} gutter={GUTTER} />
                  <BackdropNotice {...parts} />
                  {!isShooting && <WaitingPanel {...parts} />}
                </View>
                {isShooting && <ShootControls {...parts} />}
              </Later>
            </Concealed>
          </ScrollView>
        </PictureRetry>
      </LookContext>
      <View
        className={`px-4 ${isShooting ? "pt-1" : "border-t border-line bg-surface pt-3"}`}
        style={{ paddingBottom: Math.max(insets.bottom, isTall ? 12 : 8) }}
      >
        {/* A press of "Lock cut" that crosses a change was meant for what was on show before. */}
        <PressArea
          place={
            shoot.stage === "review" && JSON.stringify(styleOf(room.booth))
          }
        >
          {isShooting ? <ShootActions {...parts} /> : <CameraDock {...parts} />}
        </PressArea>
      </View>
    </View>
  );
}
