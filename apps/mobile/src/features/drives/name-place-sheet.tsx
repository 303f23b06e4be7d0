import { favoriteAt, nameInput, ownLabel, type Place } from "@team-mileage/domain";
import { object } from "yup";
import { useAccount, useFavorites, useLogbook } from "../../data";
import { FormSubmit, FormSwitch, FormText, Sheet, Text, toast, useForm } from "../../ui";
import { favoritePlace } from "../favorites/favorite-place";

const schema = object({ name: nameInput() });

/** Saves a drive's end as a favorite, or renames the favorite that holds it. */
export function NamePlaceSheet({ place, onClose }: { place: Place; onClose(): void }) {
  const logbook = useLogbook();
  const { solo } = useAccount().team;
  const favorite = favoriteAt(place, useFavorites());
  const form = useForm({
    schema,
    defaults: { name: favorite?.name ?? "", private: favorite?.private ?? place.private },
    async onSubmit(values) {
      const named = { ...values, name: values.name.trim() };
      const saved = await (favorite
        ? logbook.editFavorite(favorite.id, named)
        : logbook.addFavorite({ ...(await favoritePlace(place)), ...named }));
      onClose();
      toast(`Drives here now read “${named.name}”.`, saved);
    },
  });
  return (
    <Sheet title="Name this place" onClose={onClose} dirty={form.dirty}>
      <Text color="textMuted">{ownLabel(place, [])}</Text>
      <FormText form={form} name="name" label="Name" hint="Earlier and later drives use it too." autoFocus />
      {!solo && (
        <FormSwitch form={form} name="private" label="Private" hint="Your team sees only the town." />
      )}
      <FormSubmit form={form} label="Save" />
    </Sheet>
  );
}
