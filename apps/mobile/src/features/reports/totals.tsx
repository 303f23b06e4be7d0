import type { Report } from "@team-mileage/domain";
import { View } from "react-native";
import { useAccount } from "../../data";
import { navigate } from "../../navigation/navigate";
import { Banner, countText, distanceText, moneyText, numberText, space, Text, themedStyles } from "../../ui";

/** The leading figure is the value, or the distance where drives have none. */
export function Totals({ report, valued }: { report: Report; valued: boolean }) {
  const styles = useStyles();
  const { totals, unit, currency } = report;
  const figures = [
    ...(valued ? [{ label: "Value", text: moneyText(totals.value, currency) }] : []),
    { label: "Distance", text: distanceText(totals.distance, unit) },
    { label: valued ? "Fees, included" : "Fees", text: moneyText(totals.fees, currency) },
    { label: "Drives", text: numberText(totals.drives) },
  ];
  return (
    <View role="group" aria-label="Totals" style={styles.totals}>
      {figures.map(({ label, text }, index) => (
        <View key={label} accessible style={index === 0 ? styles.leading : styles.figure}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant={index === 0 ? "figure" : "heading"}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

export function UnsettledNotes({ report: { unsettled } }: { report: Report }) {
  const { provisional, unrated } = unsettled;
  const action =
    useAccount().user.role === "admin"
      ? { label: "Open rates", onPress: () => navigate("Rates") }
      : undefined;
  return (
    <>
      {provisional > 0 && (
        <Banner
          action={action}
          message={`Provisional: ${countText(provisional, "drive is", "drives are")} valued at the last known rate, until an admin enters the published one.`}
        />
      )}
      {unrated > 0 && (
        <Banner
          action={action}
          message={`No rate yet: ${countText(unrated, "drive counts", "drives count")} in distance and fees, but not in value.`}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  totals: {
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
