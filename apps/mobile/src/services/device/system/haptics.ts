import * as Haptics from "expo-haptics";

/** A phone with no motor refuses, and nothing is lost. */
const withoutMotor = () => undefined;

export const haptics = {
  tap() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(withoutMotor);
  },
  shutter() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy).catch(withoutMotor);
  },
  success() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(
      withoutMotor,
    );
  },
};
