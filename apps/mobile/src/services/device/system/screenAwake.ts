import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "booth";

/** Android refuses both calls while the app has no activity, and then has no screen to keep on. */
const withoutActivity = () => undefined;

/** Returns a function that lets the screen sleep again. */
export function keepScreenAwake(): () => void {
  activateKeepAwakeAsync(TAG).catch(withoutActivity);
  return () => void deactivateKeepAwake(TAG).catch(withoutActivity);
}
