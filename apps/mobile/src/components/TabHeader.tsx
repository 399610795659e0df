import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "./AppText";

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
}

export default function TabHeader({ title, action }: TabHeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="px-4 pb-1" style={{ paddingTop: top + 20 }}>
      <View className="min-h-touch flex-row items-center gap-3">
        <AppText role="heading" variant="display" className="flex-1">
          {title}
        </AppText>
        {action}
      </View>
    </View>
  );
}
