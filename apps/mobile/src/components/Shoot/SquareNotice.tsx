import { ScrollView, View } from "react-native";
import AppText from "../AppText";
import Icon, { type IconName } from "../Icon";

interface SquareNoticeProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Stands in the viewfinder when there is nothing to look at. */
export default function SquareNotice({
  icon,
  title,
  message,
}: SquareNoticeProps) {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-2 px-5 py-3">
      <View className="size-14 items-center justify-center rounded-full bg-white/10">
        <Icon name={icon} size={28} tone="white" />
      </View>
      <AppText variant="section" tone="white" center>
        {title}
      </AppText>
      <AppText variant="small" tone="line" center>
        {message}
      </AppText>
    </ScrollView>
  );
}
