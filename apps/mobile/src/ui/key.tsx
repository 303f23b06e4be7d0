import { StyleSheet, View } from "react-native";
import { Text } from "./text";
import { radius, space, TONES, type Tone, useColors } from "./theme";

/** A legend key: a state as a word on a tint, so that color never stands alone. */
export function Key({ label, tone = "neutral" }: { label: string; tone?: Tone }) {
  const { ink, tint } = TONES[tone];
  return (
    <View style={[styles.key, { backgroundColor: useColors()[tint] }]}>
      <Text variant="caption" strong color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { alignSelf: "flex-start", paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.key },
});
