// What NativeWind's runtime uses of react-native-web. It requires the whole package, which would
// put Animated and every unused component into the first file that a browser fetches.
export { default as ActivityIndicator } from "react-native-web/dist/exports/ActivityIndicator";
export { default as AppState } from "react-native-web/dist/exports/AppState";
export { default as Appearance } from "react-native-web/dist/exports/Appearance";
export { default as Image } from "react-native-web/dist/exports/Image";
export { default as ImageBackground } from "react-native-web/dist/exports/ImageBackground";
export { default as KeyboardAvoidingView } from "react-native-web/dist/exports/KeyboardAvoidingView";
export { default as Pressable } from "react-native-web/dist/exports/Pressable";
export { default as ScrollView } from "react-native-web/dist/exports/ScrollView";
export { default as StatusBar } from "react-native-web/dist/exports/StatusBar";
export { default as StyleSheet } from "react-native-web/dist/exports/StyleSheet";
export { default as Switch } from "react-native-web/dist/exports/Switch";
export { default as Text } from "react-native-web/dist/exports/Text";
export { default as TextInput } from "react-native-web/dist/exports/TextInput";
export { default as TouchableHighlight } from "react-native-web/dist/exports/TouchableHighlight";
export { default as TouchableOpacity } from "react-native-web/dist/exports/TouchableOpacity";
export { default as TouchableWithoutFeedback } from "react-native-web/dist/exports/TouchableWithoutFeedback";
export { default as View } from "react-native-web/dist/exports/View";

// NativeWind registers these two as well, but our lists are FlashList.
const Unused = () => null;
export { Unused as FlatList, Unused as VirtualizedList };
