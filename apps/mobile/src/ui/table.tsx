import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";
import { size, space, themedStyles } from "./theme";

export interface Column<Item> {
  title: string;
  cell(item: Item): ReactNode;
  /** Figures stand to the right. */
  numeric?: boolean;
  /** Its share of the width. The default is 1. */
  flex?: number;
}

interface TableProps<Item> {
  label: string;
  columns: readonly Column<Item>[];
  items: readonly Item[];
  keyOf(item: Item): string;
  /** A last line in semibold, one entry a column. */
  totals?: readonly string[];
}

/** A ruled table. A phone has room for three or four columns: beyond that, show rows there. */
export function Table<Item>({ label, columns, items, keyOf, totals }: TableProps<Item>) {
  const styles = useStyles();

  function line(key: string, kind: "head" | "item" | "total", cells: readonly ReactNode[]) {
    const head = kind === "head";
    return (
      <View key={key} role="row" style={[styles.line, styles[kind]]}>
        {columns.map(({ title, numeric, flex = 1 }, index) => (
          <View
            key={title}
            role={head ? "columnheader" : "cell"}
            style={{ flex, alignItems: numeric ? "flex-end" : "stretch" }}
          >
            {typeof cells[index] === "object" ? (
              cells[index]
            ) : (
              <Text
                variant={head ? "caption" : "body"}
                color={head ? "textMuted" : "text"}
                strong={kind !== "item"}
                align={numeric ? "right" : "left"}
              >
                {cells[index]}
              </Text>
            )}
          </View>
        ))}
      </View>
    );
  }

  return (
    <View role="table" aria-label={label} style={styles.table}>
      {line(
        "head",
        "head",
        columns.map(({ title }) => title),
      )}
      {items.map((item) =>
        line(
          `item ${keyOf(item)}`,
          "item",
          columns.map(({ cell }) => cell(item)),
        ),
      )}
      {totals && line("total", "total", totals)}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  table: { backgroundColor: colors.surface },
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomColor: colors.rule,
    borderBottomWidth: 1,
  },
  head: { borderBottomColor: colors.outline },
  item: { minHeight: size.target },
  total: { minHeight: size.target, borderTopColor: colors.text, borderTopWidth: 1 },
}));
