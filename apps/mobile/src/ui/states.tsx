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
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ title, message, sketch = "start", children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <SketchMap sketch={sketch} />
      <View style={styles.words}>
        {title && (
          <Text variant="heading" level={2} align="center">
            {title}
          </Text>
        )}
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {children}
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

export function Failed({ title, error, onRetry }: { title: string; error: unknown; onRetry(): void }) {
  return (
    <EmptyState sketch="lost" title={title} message={errorMessage(error)}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: "center", gap: space.lg, paddingVertical: space.xxl, paddingHorizontal: space.lg },
  words: { gap: space.xs, maxWidth: 360 },
});
