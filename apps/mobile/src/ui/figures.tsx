import { View } from "react-native";
import { Text } from "./text";
import { space, themedStyles } from "./theme";

/** The figures at the head of a page, under a heavy rule. The first leads. */
export function Figures({
  label,
  figures,
}: {
  label: string;
  figures: readonly { label: string; text: string }[];
}) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.figures}>
      {figures.map((figure, index) => (
        <View key={figure.label} accessible style={index === 0 ? styles.leading : styles.figure}>
          <Text variant="caption" color="textMuted">
            {figure.label}
          </Text>
          <Text variant={index === 0 ? "figure" : "heading"}>{figure.text}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    gap: space.lg,
    padding: space.lg,
    backgroundColor: colors.surface,
    borderTopColor: colors.text,
    borderTopWidth: 2,
    borderBottomColor: colors.rule,
    borderBottomWidth: 1,
  },
  leading: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  figure: { flexGrow: 1, paddingBottom: space.xs },
}));
