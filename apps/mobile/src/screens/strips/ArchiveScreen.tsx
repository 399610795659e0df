import EmptyState from "../../components/EmptyState";
import OfflineBanner from "../../components/OfflineBanner";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import ArchiveCard from "../../components/Strip/ArchiveCard";
import Segments from "../../components/Strip/Segments";
import TabHeader from "../../components/TabHeader";
import { useOnline } from "../../hooks/useOnline";
import { useArchive } from "../../hooks/strips/useStripList";
import type { TabScreenProps } from "../../navigation/types";

export default function ArchiveScreen({
  navigation,
}: TabScreenProps<"Archive">) {
  const { list, view, chooseView } = useArchive();
  const online = useOnline();

  const viewChoice = (
    <Segments
      label="View"
      options={[
        { value: "grid", label: "Grid", icon: "grid-outline" },
        { value: "list", label: "List", icon: "list-outline" },
      ]}
      chosen={view}
      onChoose={chooseView}
    />
  );
  return (
    <Screen
      inTabs
      scroll={false}
      header={<TabHeader title="Archive" action={viewChoice} />}
    >
      {!online && <OfflineBanner className="mx-4 mt-3" />}
      <PagedList
        {...list}
        keyOf={({ id }) => id}
        columns={view === "grid" ? 2 : 1}
        endLabel={online ? "No older strips" : undefined}
        skeletonHeight={200}
        empty={
          <EmptyState
            icon="albums-outline"
            title="No strips are shown yet."
            message="Choose Show in Archive on one of yours, and it will be the first."
          />
        }
        renderItem={(strip) => (
          <ArchiveCard
            strip={strip}
            wide={view === "list"}
            onPress={() =>
              navigation.navigate("StripDetail", { stripId: strip.id })
            }
          />
        )}
      />
    </Screen>
  );
}
