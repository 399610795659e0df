import type { Strip } from "@booth/protocol";
import { View } from "react-native";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import OfflineBanner from "../../components/OfflineBanner";
import PagedList from "../../components/PagedList";
import Picture from "../../components/Picture";
import Pill from "../../components/Pill";
import Screen from "../../components/Screen";
import RollCard, { ROLL_PICTURE_SIZE } from "../../components/Strip/RollCard";
import StripCanvas from "../../components/Strip/StripCanvas";
import TabHeader from "../../components/TabHeader";
import { useOnline } from "../../hooks/useOnline";
import { useSeatTaking } from "../../hooks/booth/useSeatTaking";
import { useRolls } from "../../hooks/strips/useStripList";
import type { TabScreenProps } from "../../navigation/types";
import { namesOf } from "../../utils/words/stripWords";
import { visibilityWordsOf } from "../../utils/words/visibilityWords";
import KeepRollsNotice from "../KeepRollsNotice";

function VisibilityPill({ strip }: { strip: Strip }) {
  const { pill, icon } = visibilityWordsOf(strip)[strip.visibility];
  return (
    <Pill
      label={pill}
      icon={icon}
      tone={strip.visibility === "shown" ? "success" : "neutral"}
    />
  );
}

export default function RollsScreen({ navigation }: TabScreenProps<"Rolls">) {
  const { list, unfinished } = useRolls();
  const { takeSeat } = useSeatTaking();
  const online = useOnline();

  const unfinishedRolls = (
    <View className="-mb-1 gap-3">
      {unfinished.items.map((booth) => (
        <RollCard
          key={booth.id}
          picture={
            <StripCanvas
              format="cover"
              content={booth}
              width={ROLL_PICTURE_SIZE}
            />
          }
          title={booth.title}
          shotOn={booth.shotOn}
          names={namesOf(booth.seats)}
          pill={
            <Pill
              label="Finish in Strip Lab"
              icon="flask-outline"
              tone="accent"
            />
          }
          disabled={!online}
          onPress={() => void takeSeat({ type: "resume", boothId: booth.id })}
        />
      ))}
      {unfinished.hasMore && (
        <Button
          label="More unfinished rolls"
          variant="outline"
          compact
          onPress={unfinished.onEndReached}
        />
      )}
    </View>
  );
  const empty = (
    <EmptyState
      icon="film-outline"
      title="Your rolls appear here."
      message="Fill a booth with three friends to make your first strip."
      action={{
        label: "Go to Booths",
        onPress: () => navigation.navigate("Booths"),
      }}
    />
  );

  return (
    <Screen inTabs scroll={false} header={<TabHeader title="Rolls" />}>
      {!online && <OfflineBanner className="mx-4 mt-3" />}
      <KeepRollsNotice className="mx-4 mt-3" />
      <PagedList
        {...list}
        keyOf={({ id }) => id}
        header={unfinished.items.length > 0 ? unfinishedRolls : null}
        empty={unfinished.items.length > 0 ? null : empty}
        endLabel={online ? "No older rolls" : undefined}
        skeletonHeight={112}
        renderItem={(strip) => (
          <RollCard
            picture={<Picture path={strip.thumbnail} className="flex-1" />}
            title={strip.title}
            shotOn={strip.shotOn}
            names={namesOf(strip.members)}
            pill={<VisibilityPill strip={strip} />}
            onPress={() =>
              navigation.navigate("StripDetail", { stripId: strip.id })
            }
          />
        )}
      />
    </Screen>
  );
}
