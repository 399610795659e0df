import type { Person } from "@booth/protocol";
import { useState } from "react";
import { Image, View } from "react-native";
import AppText from "../AppText";
import Icon from "../Icon";
import Portrait from "../Portrait";
import Sheet from "../Sheet";
import SheetAction from "../SheetAction";
import Spinner from "../Spinner";
import Touchable from "../Touchable";

const SIZE = 120;
const DISC = { width: SIZE, height: SIZE, borderRadius: SIZE / 2 };

interface PortraitPickerProps {
  person: Pick<Person, "displayName" | "portrait">;
  /** A picture that is chosen, and not saved yet. */
  pickedUri: string | null;
  busy: boolean;
  disabled: boolean;
  /** Null removes the portrait. */
  onChoose: (from: "camera" | "library" | null) => Promise<void>;
}

export default function PortraitPicker({
  person,
  pickedUri,
  busy,
  disabled,
  onChoose,
}: PortraitPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const hasPortrait = Boolean(pickedUri ?? person.portrait);
  const isBlank = !hasPortrait && !person.displayName.trim();

  const choose = (from: Parameters<typeof onChoose>[0]) => () => {
    setIsOpen(false);
    void onChoose(from);
  };

  return (
    <>
      <Touchable
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        className="items-center gap-2 self-center"
      >
        <View>
          {pickedUri ? (
            <Image
              source={{ uri: pickedUri }}
              alt=""
              aria-hidden
              style={DISC}
            />
          ) : isBlank ? (
            <View className="items-center justify-center bg-fill" style={DISC}>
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
          {hasPortrait ? "Change portrait" : "Add a portrait"}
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
        {hasPortrait && (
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
