import { FiraSans_400Regular } from "@expo-google-fonts/fira-sans/400Regular";
import { FiraSans_400Regular_Italic } from "@expo-google-fonts/fira-sans/400Regular_Italic";
import { FiraSans_600SemiBold } from "@expo-google-fonts/fira-sans/600SemiBold";
import { FontDisplay, useFonts } from "expo-font";
import { Platform } from "react-native";

const family = (name: string) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const fonts = {
  regular: family("FiraRegular"),
  semibold: family("FiraSemibold"),
  italic: family("FiraItalic"),
};

const face = (uri: number) => ({ uri, display: FontDisplay.SWAP });

/** Loads the typeface. A browser draws at once and swaps it in; a phone has to wait for it. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({
    FiraRegular: face(FiraSans_400Regular),
    FiraSemibold: face(FiraSans_600SemiBold),
    FiraItalic: face(FiraSans_400Regular_Italic),
  });
  return Platform.OS === "web" || loaded || error !== null;
}
