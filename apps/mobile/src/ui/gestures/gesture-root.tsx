// Only phones use Gesture Handler and Reanimated, which move things off the JavaScript thread there.
// In a browser they would be a third of the first script, and CSS does the same job.
export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";
