import { PoseId, type Booth } from "@booth/protocol";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import ChoiceGroup from "../../../components/ChoiceGroup";
import Radio from "../../../components/Radio";
import Sheet from "../../../components/Sheet";
import PoseCard from "../../../components/Shoot/PoseCard";
import { POSES } from "../../../components/Shoot/poses";
import { usePose } from "../../../hooks/shoot/usePose";

const posesThat = (joinCells: boolean) =>
  PoseId.options.filter((id) => POSES[id].joinsCells === joinCells);

const GROUPS = [
  { heading: "Down the strip", ids: posesThat(false) },
  { heading: "Across the cover", ids: [...posesThat(true), null] },
];

interface PoseSheetProps {
  booth: Booth;
  onClose: () => void;
}

/** For the host. A card shows on all four screens as soon as it is picked. */
export default function PoseSheet({ booth, onClose }: PoseSheetProps) {
  const { poseId, choose } = usePose(booth);
  return (
    <Sheet visible title="Pose cards" cancelLabel="Done" onClose={onClose}>
      <ChoiceGroup label="Pose">
        {GROUPS.map(({ heading, ids }) => (
          <View
            key={heading}
            className="flex-row flex-wrap justify-center gap-y-2"
          >
            <AppText
              variant="small"
              weight="semibold"
              tone="muted"
              className="w-full"
            >
              {heading}
            </AppText>
            {ids.map((id) => {
              const pose = id ? POSES[id] : undefined;
              const name = pose?.name ?? "No pose";
              const isChosen = id === poseId;
              return (
                <Radio
                  key={id ?? "none"}
                  label={name}
                  selected={isChosen}
                  onSelect={() => choose(id)}
                  className="w-1/3 min-w-[92px] items-center gap-0.5 rounded-card"
                >
                  <View
                    className={`rounded-card border-2 p-0.5 ${isChosen ? "border-ink" : "border-transparent"}`}
                  >
                    <PoseCard pose={pose} side={84} />
                  </View>
                  <AppText
                    variant="caption"
                    weight={isChosen ? "bold" : "medium"}
                    center
                  >
                    {name}
                  </AppText>
                </Radio>
              );
            })}
          </View>
        ))}
      </ChoiceGroup>
    </Sheet>
  );
}
