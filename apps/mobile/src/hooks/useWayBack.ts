import { CommonActions, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Back, for a screen that exists in every stage of a session and so may have nothing under it. */
export function useWayBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) return navigation.goBack();
    const names = navigation.getState()?.routeNames.slice(0, 1) ?? [];
    navigation.dispatch(
      CommonActions.reset({ routes: names.map((name) => ({ name })) }),
    );
  }, [navigation]);
}
