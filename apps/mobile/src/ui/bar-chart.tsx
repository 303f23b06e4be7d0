import { useState } from "react";
import { View } from "react-native";
import { Button } from "./button";
import { Table } from "./table";
import { Text } from "./text";
import { type Color, space, themedStyles, useColors } from "./theme";

interface Bar {
  /** Unique, and whole: "March 2026". */
  label: string;
  /** Beneath the bar: "Mar". */
  shortLabel?: string;
  value: number;
  /** Splits the bar, from the top down. The screen says what each color means. */
  parts?: readonly { value: number; color: Color }[];
}

interface BarChartProps {
  label: string;
  bars: readonly Bar[];
  /** Writes a value, for the scale and the table. */
  format(value: number): string;
}

const HEIGHT = 144;
const LABEL_WIDTH = 56;

/** The least of 2, 4, 6, 8 or 10 times a power of ten that holds the value, so that half of it is round too. */
function scaleTop(highest: number): number {
  const step = 2 * 10 ** Math.floor(Math.log10(Math.max(1, highest)));
  return Math.max(1, Math.ceil(highest / step)) * step;
}

/** Flat bars on grid lines, with the same figures as a table one press away. */
export function BarChart({ label, bars, format }: BarChartProps) {
  const styles = useStyles();
  const colors = useColors();
  const [asTable, setAsTable] = useState(false);
  const [width, setWidth] = useState(320);
  const top = scaleTop(Math.max(0, ...bars.map(({ value }) => value)));
  const labelEvery = Math.ceil(bars.length / Math.max(1, Math.floor(width / LABEL_WIDTH)));
  return (
    <View>
      {asTable ? (
        <Table
          label={label}
          items={bars}
          keyOf={(bar) => bar.label}
          columns={[
            { title: "Period", cell: (bar) => bar.label },
            { title: label, cell: (bar) => format(bar.value), numeric: true },
          ]}
        />
      ) : (
        <View accessible role="img" aria-label={`${label}, as a bar chart`} style={styles.chart}>
          <View style={styles.scale}>
            {[top, top / 2, 0].map((value) => (
              <Text key={value} variant="caption" color="textMuted" align="right">
                {format(value)}
              </Text>
            ))}
          </View>
          <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
            <View style={[styles.gridLine, { top: 0 }]} />
            <View style={[styles.gridLine, { top: HEIGHT / 2 }]} />
            {bars.map((bar, index) => (
              <View key={bar.label} style={styles.slot}>
                {(bar.parts ?? [{ value: bar.value, color: "business" as const }]).map(
                  ({ value, color }) =>
                    value > 0 && (
                      <View
                        key={color}
                        style={[
                          styles.bar,
                          { height: Math.max(2, (HEIGHT * value) / top), backgroundColor: colors[color] },
                        ]}
                      />
                    ),
                )}
                {index % labelEvery === 0 && (
                  <View style={styles.label}>
                    <Text
                      variant="caption"
                      color="textMuted"
                      align="center"
                      numberOfLines={1}
                      maxFontSizeMultiplier={1.3}
                    >
                      {bar.shortLabel ?? bar.label}
                    </Text>
                  </View>
                )}
              </View>
            ))}
          </View>
        </View>
      )}
      <Button
        kind="link"
        label={asTable ? "Show as a chart" : "Show as a table"}
        onPress={() => setAsTable(!asTable)}
        style={styles.toggle}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { flexDirection: "row", gap: space.sm, paddingTop: space.md, paddingBottom: space.xl },
  scale: { justifyContent: "space-between", marginVertical: -9 },
  plot: {
    flex: 1,
    flexDirection: "row",
    height: HEIGHT + 1,
    borderBottomColor: colors.text,
    borderBottomWidth: 1,
  },
  gridLine: { position: "absolute", left: 0, right: 0, height: 1, backgroundColor: colors.grid },
  slot: { flex: 1, alignItems: "center", justifyContent: "flex-end", gap: 1 },
  bar: { width: "68%", maxWidth: 48 },
  label: { position: "absolute", top: HEIGHT + space.xs, width: LABEL_WIDTH },
  toggle: { alignSelf: "flex-end" },
}));
