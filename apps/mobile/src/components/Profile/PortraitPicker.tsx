import type { Person } from "@booth/protocol";
import { useState } from "react";
import { View } from "react-native";
import AppText from "../AppText";
import Icon from "../Icon";
import Portrait from "../Portrait";
import Sheet from "../Sheet";
import SheetAction from "../SheetAction";
import Spinner from "../Spinner";
import Touchable from "../Touchable";

const SIZE = 120;

interface PortraitPickerProps {
  person: Pick<Person, "displayName" | "portrait">;
  busy: boolean;
  /** Null removes the portrait. It resolves once the system's picker has closed. */
  onChoose: (from: "camera" | "library" | null) => Promise<void>;
}

export default function PortraitPicker({
  person,
  busy,
  onChoose,
}: PortraitPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isBlank = !person.portrait && !person.displayName.trim();

  // The sheet stays up meanwhile: iOS will not open a picker over a modal that is closing.
  const choose = (from: Parameters<typeof onChoose>[0]) => () =>
    void onChoose(from).then(() => setIsOpen(false));

  return (
    <>
      <Touchable
        aria-busy={busy}
        onPress={() => setIsOpen(true)}
        className="items-center gap-2 self-center"
      >
        <View>
          {isBlank ? (
            <View
              className="items-center justify-center rounded-full bg-fill"
              style={{ width: SIZE, height: SIZE }}
            >
              <Icon name="person-outline" size={48} tone="muted" />
            </View>
          ) : (
            <Portrait person={person} size={SIZE} />
          )}
          <View className="absolute bottom-0 right-0 size-10 items-center justify-center rounded-full border-[3px] border-surface bg-accent">
            {busy ? (
              <Spinner tone="white" />
            ) : (
              <Icon name="camera" size={18} tone="white" />
            )}
          </View>
        </View>
        <AppText variant="small" weight="semibold" tone="accent">
          {person.portrait ? "Change portrait" : "Add a portrait"}
        </AppText>
      </Touchable>
      <Sheet
        visible={isOpen}
        title="Your portrait"
        subtitle="It marks your seat in a booth."
        onClose={() => setIsOpen(false)}
      >
        <SheetAction
          icon="camera-outline"
          label="Take a photo"
          onPress={choose("camera")}
        />
        <SheetAction
          icon="images-outline"
          label="Choose from library"
          onPress={choose("library")}
        />
        {person.portrait && (
          <SheetAction
            icon="trash-outline"
            label="Remove portrait"
            danger
            onPress={choose(null)}
          />
        )}
      </Sheet>
    </>
  );
}
