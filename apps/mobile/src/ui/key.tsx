import { StyleSheet, View } from "react-native";
import { Text } from "./text";
import { radius, space, TONES, type Tone, useColors } from "./theme";

/** A legend key: a state as a word on a tint, so that color never stands alone. */
export function Key({ label, tone = "neutral" }: { label: string; tone?: Tone }) {
  const { ink, tint } = TONES[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.key, { backgroundColor: useColors()[tint] }]}>
        <Text variant="caption" strong color={ink}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // As wide as its word in a column, and still centred in a row.
  hug: { flexDirection: "row", maxWidth: "100%" },
  key: { flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.key },
});
