import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button } from "./button";
import { errorMessage } from "./error-message";
import { type Sketch, SketchMap } from "./sketch-map";
import { Text } from "./text";
import { space, useColors } from "./theme";

interface EmptyStateProps {
  title?: string;
  /** What to do next. */
  message: string;
  sketch?: Sketch;
  /** One low band, for a part of a screen that has more beneath it. */
  compact?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ title, message, sketch = "start", compact, children }: EmptyStateProps) {
  const align = compact ? "left" : "center";
  return (
    <View style={compact ? styles.band : styles.state}>
      <SketchMap sketch={sketch} width={compact ? 110 : undefined} />
      <View style={[styles.words, compact && styles.beside]}>
        {title && (
          <Text variant="heading" level={2} align={align}>
            {title}
          </Text>
        )}
        <Text color="textMuted" align={align}>
          {message}
        </Text>
        {compact && children}
      </View>
      {!compact && children}
    </View>
  );
}

export function Loading({ label }: { label: string }) {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={useColors().textMuted} />
    </View>
  );
}

interface FailedProps extends Pick<EmptyStateProps, "compact"> {
  title: string;
  error: unknown;
  onRetry(): void;
}

export function Failed({ title, error, compact, onRetry }: FailedProps) {
  return (
    <EmptyState sketch="lost" compact={compact} title={title} message={errorMessage(error)}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: "center", gap: space.lg, paddingVertical: space.xxl, paddingHorizontal: space.lg },
  band: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.lg,
    paddingVertical: space.md,
  },
  beside: { flexGrow: 1, flexShrink: 1, flexBasis: 160, gap: space.sm, alignItems: "flex-start" },
  words: { gap: space.xs, maxWidth: 360 },
});
