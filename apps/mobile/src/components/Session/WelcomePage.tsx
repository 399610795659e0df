import type { PropsWithChildren, ReactNode } from "react";
import { Image, View } from "react-native";
import logo from "../../../public/icon.png";
import { RADII } from "../../config/tokens";
import AppText from "../AppText";
import Banner from "../Banner";
import Screen from "../Screen";

const LOGO = { width: 64, height: 64, borderRadius: RADII.photo };

interface WelcomePageProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** In place of the logo. */
  picture?: ReactNode;
  /** Above the form card. */
  notice?: ReactNode;
  /** Below it. */
  links?: ReactNode;
  /** Pinned to the bottom, so that it is in view however far the page has scrolled. */
  failure?: string;
  onDismissFailure?: () => void;
}

/** The page of someone who is not signed in: the logo and a title over a floating form card. */
export default function WelcomePage({
  title,
  subtitle,
  picture = <Image source={logo} alt="" aria-hidden style={LOGO} />,
  notice,
  links,
  failure,
  onDismissFailure,
  children,
}: WelcomePageProps) {
  return (
    <Screen
      className="justify-center"
      footer={
        failure && (
          <Banner
            tone="danger"
            message={failure}
            action={
              onDismissFailure && { label: "OK", onPress: onDismissFailure }
            }
          />
        )
      }
    >
      <View className="items-center gap-1">
        {picture}
        <AppText role="heading" variant="hero" center className="mt-2">
          {title}
        </AppText>
        <AppText tone="muted" center>
          {subtitle}
        </AppText>
      </View>
      {notice}
      <View className="gap-4 rounded-photo bg-surface p-5 shadow-float">
        {children}
      </View>
      <View className="-my-2 flex-row flex-wrap justify-center gap-x-6">
        {links}
      </View>
    </Screen>
  );
}
