import { driveFields, driveValue, freezeRate, sumCents } from "@team-mileage/domain";
import { useWatch } from "react-hook-form";
import { useAccount, useSnapshot } from "../../data";
import { deviceTimeZone, distanceText, type Form, Key, moneyText, rateText, Stack, Text } from "../../ui";
import { drivesFrom, type ManualDrive, manualDriveSchema } from "./manual-drive";

/** What the drive will be worth, as soon as the form says enough. */
export function ValuePreview({ form }: { form: Form<ManualDrive> }) {
  const values = useWatch({ control: form.control }) as ManualDrive;
  const { unit } = useAccount().team;
  const purpose = useSnapshot(({ purposes }) => purposes.get(values.purposeId));
  if (values.status !== "business" || !purpose || !manualDriveSchema.isValidSync(values)) return null;

  const rate = freezeRate(purpose, values.date);
  const [out] = drivesFrom({ ...values, roundTrip: false }, unit, deviceTimeZone(), Date.now());
  if (!rate || !out) return null;
  const { distance, times, start, end, parkingCents, tollCents } = out;
  const back = driveFields({ distance, times, start, end, vehicleId: values.vehicleId });
  const legs = [{ ...back, ...out }, ...(values.roundTrip ? [back] : [])];
  const total = sumCents(legs.flatMap((leg) => driveValue(leg, rate) ?? []));
  return (
    <Stack row gap="sm">
      <Stack row wrap fill gap="sm">
        <Text variant="caption" color="textMuted">
          {values.roundTrip && "2 × "}
          {distanceText(distance.metres, rate.unit)} × {rateText(rate, rate.currency)}
          {parkingCents || tollCents ? " + fees" : ""}
        </Text>
        {rate.provisional && <Key tone="warning" label="Provisional" />}
      </Stack>
      <Text variant="heading" color="business">
        {moneyText(total, rate.currency)}
      </Text>
    </Stack>
  );
}
