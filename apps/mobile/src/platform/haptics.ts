import { selectionAsync } from "expo-haptics";

/** A light tick under the thumb. A device that cannot give one loses nothing. */
export const tick = () => void selectionAsync().catch(() => {});
