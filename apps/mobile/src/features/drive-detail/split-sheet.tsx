import { measuredMetres, ownLabel, type Place } from "@team-mileage/domain";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { object } from "yup";
import { useAccount, useFavorites, useLogbook, usePlaces } from "../../data";
import {
  distanceText,
  durationText,
  FormSubmit,
  RadioList,
  Sheet,
  Text,
  timeText,
  toast,
  toastError,
  useForm,
} from "../../ui";
import type { DriveSheetProps } from "./use-drive-edit";

export function SplitSheet({ drive, onClose }: DriveSheetProps) {
  const logbook = useLogbook();
  const places = usePlaces();
  const favorites = useFavorites();
  const { unit } = useAccount().team;
  const [stops] = useState(drive.route?.stops ?? []);
  const [named, setNamed] = useState<Place[]>([]);
  const { distance, times } = drive;

  const form = useForm({
    schema: object(),
    defaults: { stop: 0 },
    async onSubmit({ stop }) {
      const at = stops[stop];
      // Naming a stop also finds whether it is private, so the split waits for that.
      const split = await logbook.splitDrive(
        drive.id,
        stop,
        named[stop] ?? (at && (await places.reverse(at))),
      );
      onClose();
      toast("Split into two drives. This is the first.", split);
    },
  });
  const chosen = useWatch({ control: form.control, name: "stop" });

  useEffect(() => {
    let current = true;
    // One at a time, since phones ration their geocoder.
    (async () => {
      for (const stop of stops) {
        const place = await places.reverse(stop);
        if (!current) return;
        setNamed((before) => [...before, place]);
      }
    })().catch(toastError);
    return () => {
      current = false;
    };
  }, [places, stops]);

  const options = stops.map(({ arrivedAt, leftAt, metres }, index) => {
    const place = named[index];
    const along = Math.round(distance.metres * (metres / measuredMetres(distance)));
    return {
      value: String(index),
      label: place ? ownLabel(place, favorites) : `Stop ${index + 1}`,
      detail: `${timeText(arrivedAt, times.timeZone)} for ${durationText(leftAt - arrivedAt)} · ${distanceText(along, unit)}, then ${distanceText(distance.metres - along, unit)}`,
    };
  });

  return (
    <Sheet title="Split at a stop" onClose={onClose}>
      <Text color="textMuted">
        Each part can then be classified on its own. Fees and notes stay with the first.
      </Text>
      <RadioList
        label="Stop"
        options={options}
        value={String(chosen)}
        onChange={(index) => form.setValue("stop", Number(index))}
      />
      <FormSubmit form={form} label="Split here" />
    </Sheet>
  );
}
