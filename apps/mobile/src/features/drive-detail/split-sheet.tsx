import { measuredMetres, ownLabel, type Place, type Stop } from "@team-mileage/domain";
import { useCallback, useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { object } from "yup";
import { useAccount, useFavorites, useLogbook, usePlaces } from "../../data";
import {
  distanceText,
  durationText,
  FormSubmit,
  Plate,
  RadioList,
  Sheet,
  Text,
  timeText,
  toast,
  toastError,
  useForm,
} from "../../ui";
import { RouteMap } from "../map/route-map";
import type { DriveSheetProps } from "./use-drive-edit";

/** The stops' places as they become known, and a way to wait for one. */
function useStopPlaces(stops: Stop[]) {
  const logbook = useLogbook();
  const places = usePlaces();
  const [known, setKnown] = useState<Place[]>([]);

  const placeOf = useCallback(
    async (stop: Stop) => {
      // Where two drives were merged, the one taken in still has the address, and whether it is private.
      const merged = logbook
        .snapshot()
        .deleted.find(({ times, start }) => times.startAt === stop.leftAt && start.point);
      return merged?.start ?? (await places.reverse(stop));
    },
    [logbook, places],
  );

  useEffect(() => {
    let current = true;
    // One at a time, since phones ration their geocoder.
    async function nameAll() {
      for (const stop of stops) {
        const place = await placeOf(stop);
        if (!current) return;
        setKnown((before) => [...before, place]);
      }
    }
    nameAll().catch(toastError);
    return () => {
      current = false;
    };
  }, [placeOf, stops]);

  return { known, placeOf };
}

export function SplitSheet({ drive, onClose }: DriveSheetProps) {
  const logbook = useLogbook();
  const favorites = useFavorites();
  const { unit } = useAccount().team;
  const [stops] = useState(drive.route?.stops ?? []);
  const { known, placeOf } = useStopPlaces(stops);
  const { distance, times } = drive;

  const form = useForm({
    schema: object(),
    defaults: { index: 0 },
    async onSubmit({ index }) {
      const place = known[index] ?? (await placeOf(stops[index] as Stop));
      const split = await logbook.splitDrive(drive.id, index, place);
      onClose();
      toast("Split into two drives. This is the first.", split);
    },
  });
  const chosen = useWatch({ control: form.control, name: "index" });

  const options = stops.map(({ arrivedAt, leftAt, metres }, index) => {
    const place = known[index];
    const along = Math.round(distance.metres * (metres / measuredMetres(distance)));
    const pause = `${timeText(arrivedAt, times.timeZone)} for ${durationText(leftAt - arrivedAt)}`;
    return {
      value: String(index),
      label: place ? ownLabel(place, favorites) : `Stop ${index + 1}`,
      detail: `${pause} · ${distanceText(along, unit)}, then ${distanceText(distance.metres - along, unit)}`,
    };
  });

  return (
    <Sheet title="Split at a stop" onClose={onClose}>
      <Plate>
        <RouteMap
          label="Map of the drive and the chosen stop"
          start={drive.start.point}
          end={drive.end.point}
          polyline={drive.route?.polyline}
          stops={stops.slice(chosen, chosen + 1)}
          unit={unit}
          height={140}
        />
      </Plate>
      <RadioList
        label="Stop"
        options={options}
        value={String(chosen)}
        onChange={(index) => form.setValue("index", Number(index))}
      />
      <Text color="textMuted">
        Each part can then be classified on its own. Fees and notes stay with the first.
      </Text>
      <FormSubmit form={form} label="Split here" />
    </Sheet>
  );
}
