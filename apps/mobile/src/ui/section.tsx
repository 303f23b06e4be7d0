import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";
import { size, space, themedStyles } from "./theme";

const RULE = 2;

interface HeadingProps {
  title: string;
  /** On the right: a total as text, or a button. */
  aside?: ReactNode;
}

/** An index heading over its heavy rule. On its own it suits a virtualised list. */
export function SectionHeading({ title, aside }: HeadingProps) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text variant="heading" level={2} style={styles.title}>
        {title}
      </Text>
      {typeof aside === "string" ? <Text color="textMuted">{aside}</Text> : aside}
    </View>
  );
}

/** A heading, the rows or card beneath it, and a footnote. */
export function Section({
  note,
  children,
  ...heading
}: HeadingProps & { note?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View>
      <SectionHeading {...heading} />
      {children}
      {note && (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
    // As tall as one with a button, so that headings side by side share their rule.
    minHeight: size.target + RULE,
    borderBottomColor: colors.text,
    borderBottomWidth: RULE,
  },
  title: { flexShrink: 1, paddingVertical: space.sm },
  note: { paddingTop: space.sm },
}));
