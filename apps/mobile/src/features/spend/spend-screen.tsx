import { cents, formatMoney, STATUS_NAMES } from "@team-mileage/domain";
import { useDeferredValue, useMemo } from "react";
import { View } from "react-native";
import { useAccount, useDrives, useSnapshot, useVehicles } from "../../data";
import { navigate, setParams } from "../../navigation/navigate";
import type { ScreenProps } from "../../navigation/screen-entry";
import {
  Banner,
  BarChart,
  Button,
  countText,
  dateText,
  EmptyState,
  Figures,
  FilterChip,
  Loading,
  moneyText,
  Screen,
  Section,
  Stack,
  space,
  Text,
  today,
  useColors,
} from "../../ui";
import { StillArriving } from "../tax-year/still-arriving";
import { yearOptions } from "../tax-year/years";
import { SpendTable } from "./spend-table";
import { spending } from "./spending";

const STATUS_COLORS = { business: "business", personal: "personal", unclassified: "outline" } as const;

export default function SpendScreen({ params }: ScreenProps<"Spend">) {
  const { currency } = useAccount().team;
  const vehicles = useVehicles();
  const drives = useDeferredValue(useDrives());
  const loaded = useDeferredValue(useSnapshot((snapshot) => snapshot.loaded === "all"));
  const years = useMemo(() => yearOptions(drives, today()), [drives]);
  const year = years.find(({ value }) => value === params.year)?.value ?? null;
  const vehicleId = vehicles.find(({ id }) => id === params.vehicle)?.id ?? null;
  const last = year ? `${year}-12-31` : today();
  const spent = useMemo(
    () => spending(drives, last, currency, vehicleId),
    [drives, last, currency, vehicleId],
  );

  return (
    <Screen title="What I spend" width="page">
      <Stack row wrap gap="sm">
        <FilterChip
          label="Period"
          allLabel="Last 12 months"
          options={years}
          value={year}
          onChange={(chosen) => setParams<"Spend">({ year: chosen ?? undefined })}
        />
        {vehicles.length > 1 && (
          <FilterChip
            label="Vehicle"
            allLabel="All vehicles"
            options={vehicles.map(({ id, name }) => ({ value: id, label: name }))}
            value={vehicleId}
            onChange={(chosen) => setParams<"Spend">({ vehicle: chosen ?? undefined })}
          />
        )}
      </Stack>
      <StillArriving />
      {spent.inOtherCurrencies > 0 && (
        <Banner
          tone="neutral"
          message={`Left out: the fees of ${countText(spent.inOtherCurrencies, "drive")} claimed in a currency other than ${currency}.`}
        />
      )}
      {loaded ? <Spending spent={spent} currency={currency} /> : <Loading label="Loading your drives" />}
    </Screen>
  );
}

function Spending({ spent, currency }: { spent: ReturnType<typeof spending>; currency: string }) {
  const vehicles = useVehicles();
  const colors = useColors();
  const { all, months } = spent;
  if (all.total === 0) {
    return (
      <EmptyState
        title="No parking or tolls in this period"
        message="Open a drive and add what you paid. It is summed here."
      >
        <Button label="Go to my drives" onPress={() => navigate("Drives")} />
      </EmptyState>
    );
  }
  const statuses = (["business", "personal", "unclassified"] as const).filter(
    (status) => status !== "unclassified" || all[status] > 0,
  );
  return (
    <>
      <Figures
        label="Totals"
        figures={[
          { label: "Parking and tolls", text: moneyText(all.total, currency) },
          { label: "Parking", text: moneyText(all.parking, currency) },
          { label: "Tolls", text: moneyText(all.tolls, currency) },
        ]}
      />
      <Stack gap="sm">
        <Stack row wrap style={{ rowGap: space.xs }} role="group" aria-label="By classification">
          {statuses.map((status) => (
            <Stack key={status} row gap="sm">
              <View
                style={{
                  width: space.md,
                  height: space.md,
                  backgroundColor: colors[STATUS_COLORS[status]],
                }}
              />
              <Text>{`${STATUS_NAMES[status]} ${moneyText(all[status], currency)}`}</Text>
            </Stack>
          ))}
        </Stack>
        <BarChart
          label="Parking and tolls by month"
          bars={months.map(([start, month]) => ({
            label: dateText(start, "month"),
            shortLabel: dateText(start, "monthShort"),
            value: month.total,
            parts: [...statuses]
              .reverse()
              .map((status) => ({ value: month[status], color: STATUS_COLORS[status] })),
          }))}
          format={(amount) =>
            moneyText(formatMoney(cents(Math.round(amount)), currency).replace(/\.0+$/, ""), currency)
          }
        />
      </Stack>
      <Section title="By vehicle">
        <SpendTable
          by="Vehicle"
          lines={vehicles.flatMap(({ id, name }) => {
            const vehicle = spent.vehicles.get(id);
            return vehicle ? [{ id, name, ...vehicle }] : [];
          })}
          {...{ all, statuses, currency }}
        />
      </Section>
      <Section title="By month">
        <SpendTable
          by="Month"
          lines={months
            .flatMap(([id, month]) =>
              month.total > 0 ? [{ id, name: dateText(id, "month"), ...month }] : [],
            )
            .reverse()}
          {...{ all, statuses, currency }}
        />
      </Section>
    </>
  );
}
