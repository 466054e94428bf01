// On Android a gesture can hold back only the scroll views that lie inside this view, so it wraps the whole app.
export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";
