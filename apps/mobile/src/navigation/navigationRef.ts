import { createNavigationContainerRef } from "@react-navigation/native";
import type { RootParams } from "./types";

/** For moves that no screen makes, such as returning to the booth that a person sits in. */
export const navigationRef = createNavigationContainerRef<RootParams>();
