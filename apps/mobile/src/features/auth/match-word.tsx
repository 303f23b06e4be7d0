import { Plate, space, Text } from "../../ui";

/** The characters that tie a sign-in link to the device that asked for it. */
export function MatchWord({ word, caption }: { word: string; caption: string }) {
  return (
    <Plate style={{ padding: space.lg }}>
      <Text variant="figure" align="center" style={{ letterSpacing: space.xs }}>
        {word}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {caption}
      </Text>
    </Plate>
  );
}
