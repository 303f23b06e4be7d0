import type { Undoable } from "@team-mileage/client";
import { favoriteAt, formatDistance, nameInput, type Place } from "@team-mileage/domain";
import { useState } from "react";
import { Controller, useWatch } from "react-hook-form";
import { lazy, object } from "yup";
import { useAccount, useFavorites, useLogbook } from "../../data";
import { Banner, FormSubmit, FormSwitch, FormText, Sheet, toast, useForm } from "../../ui";
import { favoritePlace, suggestedName } from "../favorites/favorite-place";
import { FavoriteSheet } from "../favorites/favorite-sheet";
import { type DistanceEntry, distanceEntryRule, NO_DISTANCE } from "../places/distance-entry";
import { DistanceField } from "../places/distance-field";
import { PlaceField } from "../places/place-field";
import type { PlaceSource } from "../places/place-search";
import { changedEnd, distanceAfterMove } from "./changed-end";
import type { DriveSheetProps } from "./use-drive-edit";

export type Which = "start" | "end";

interface Values {
  place: Place;
  moved: boolean;
  distance: DistanceEntry;
  keep: boolean;
  name: string;
  private: boolean;
}

const schema = lazy(({ moved, keep }: Values) =>
  object({ ...(moved && { distance: distanceEntryRule() }), ...(keep && { name: nameInput() }) }),
);

/** Corrects or moves one end of a drive, and keeps it as a favorite for later drives. */
export function EndSheet({ drive, which, onClose }: DriveSheetProps & { which: Which }) {
  const logbook = useLogbook();
  const favorites = useFavorites();
  const { unit } = useAccount().team;
  const [editingFavorite, setEditingFavorite] = useState(false);
  const was = drive[which];

  const form = useForm<Values>({
    schema,
    defaults: {
      place: was,
      moved: false,
      distance: NO_DISTANCE,
      keep: false,
      name: "",
      private: was.private,
    },
    async onSubmit({ place, moved, distance, keep, name, private: hidden }) {
      const done: Undoable[] = [];
      const edit = { [which]: place, ...(moved && distanceAfterMove(drive, distance, unit)) };
      done.push(await logbook.editDrive(drive.id, edit));
      if (keep) {
        done.push(
          await logbook.addFavorite({ name: name.trim(), private: hidden, ...(await favoritePlace(place)) }),
        );
      }
      onClose();
      toast(keep ? `Saved. Drives here now read “${name.trim()}”.` : "Address saved.", {
        undo: () => Promise.all(done.map(({ undo }) => undo())),
      });
    },
  });
  const [place, moved, keep] = useWatch({ control: form.control, name: ["place", "moved", "keep"] });
  const favorite = favoriteAt(place, favorites);

  function choose(chosen: Place, source: PlaceSource) {
    const changed = changedEnd(drive, was, chosen, source);
    const name = form.getValues("name");
    const known = favoriteAt(changed.place, favorites);
    form.reset(
      {
        ...changed,
        distance: NO_DISTANCE,
        keep: !known,
        name: name === suggestedName(place) || name === "" ? suggestedName(chosen) : name,
        private: changed.place.private || !!known?.private,
      },
      { keepDefaultValues: true },
    );
  }

  return (
    <Sheet title={which === "start" ? "Start" : "End"} onClose={onClose} dirty={form.dirty}>
      <PlaceField asAddress label="Address" value={place} onChange={choose} />
      {moved && (
        <Controller
          key={JSON.stringify(place)}
          control={form.control}
          name="distance"
          render={({ field, fieldState }) => (
            <DistanceField
              label="New distance"
              {...{ start: drive.start, end: drive.end, [which]: place }}
              fallback={formatDistance(drive.distance.metres, unit)}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      {favorite && (
        <Banner
          tone="neutral"
          message={`This is inside your favorite “${favorite.name}”, and takes its name.`}
          action={{ label: "Edit favorite", onPress: () => setEditingFavorite(true) }}
        />
      )}
      <FormSwitch
        form={form}
        name="keep"
        label={favorite ? "Save as a favorite of its own" : "Save as a favorite"}
        hint="Drives that start or end here take its name."
      />
      {keep && (
        <>
          <FormText form={form} name="name" label="Name" selectTextOnFocus />
          <FormSwitch form={form} name="private" label="Private" hint="Reports show only its town." />
        </>
      )}
      <FormSubmit form={form} label="Save" />
      {editingFavorite && favorite && (
        <FavoriteSheet favorite={favorite} onClose={() => setEditingFavorite(false)} />
      )}
    </Sheet>
  );
}
