declare module "react-native-view-shot/src/RNViewShot.web" {
  import type { View } from "react-native";

  interface Options {
    format: "jpeg";
    quality: number;
    result: "base64";
    width: number;
    height: number;
  }
  const viewShot: { captureRef(view: View, options: Options): Promise<string> };
  export default viewShot;
}
