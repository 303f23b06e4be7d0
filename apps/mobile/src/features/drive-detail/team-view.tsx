import type { Undoable } from "@team-mileage/client";
import { favoriteAt, PRIVATE_PLACE, sharedLabel } from "@team-mileage/domain";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useAccount, useFavorites, useLogbook, useSnapshot } from "../../data";
import { Card, Ends, Row, Section, Stack, SwitchField, toast, toastError } from "../../ui";
import { favoritePlace, suggestedName } from "../favorites/favorite-place";
import type { Which } from "./end-sheet";
import type { DriveProps } from "./use-drive-edit";

/** The drive as others get it, from the same rule that the server uses. */
export function TeamView({ drive }: DriveProps) {
  const { team, rateBooks } = useAccount();
  const allFavorites = useSnapshot((snapshot) => snapshot.allFavorites);
  const former = rateBooks.find(({ teamId }) => teamId === drive.teamId && teamId !== team.id);
  const alone = team.solo && !former;
  const title = alone ? "What reports show" : `What ${former?.teamName ?? "your team"} sees`;
  const label = (which: Which) => sharedLabel(drive[which], drive.times.startAt, allFavorites);

  if (drive.classification.status !== "business") {
    return (
      <Section title={title}>
        <Row icon={EyeOff} title="Nothing" detail="Only you can see a drive that is not business." />
      </Section>
    );
  }
  return (
    <Section
      title={title}
      note="With the date, times, distance, vehicle, purpose, notes, fees and value. Never the map, the route or a position."
    >
      <Card>
        <Ends from={label("start")} to={label("end")} />
        <Stack gap="none">
          <TownOnly drive={drive} which="start" />
          <TownOnly drive={drive} which="end" />
        </Stack>
      </Card>
    </Section>
  );
}

/** Privacy belongs to the place, so it is kept in a favorite and covers past and later drives too. */
function TownOnly({ drive, which }: DriveProps & { which: Which }) {
  const logbook = useLogbook();
  const favorites = useFavorites();
  const allFavorites = useSnapshot((snapshot) => snapshot.allFavorites);
  const place = drive[which];
  const { startAt } = drive.times;
  const favorite = favoriteAt(place, favorites);
  const hiding = favorites.filter((it) => it.private && favoriteAt(place, [it]));
  const locked = sharedLabel(place, startAt, allFavorites) !== sharedLabel(place, startAt, favorites);

  async function hide(): Promise<Undoable[]> {
    if (favorite) return [await logbook.editFavorite(favorite.id, { private: true })];
    const name = suggestedName(place) || PRIVATE_PLACE;
    return [
      await logbook.addFavorite({ name, private: true, ...(await favoritePlace(place)) }),
      await logbook.editDrive(drive.id, { [which]: { ...place, private: true } }),
    ];
  }

  const uncover = () =>
    Promise.all([
      ...hiding.map(({ id }) => logbook.editFavorite(id, { private: false })),
      logbook.editDrive(drive.id, { [which]: { ...place, private: false } }),
    ]);

  async function change(hidden: boolean) {
    const done = await (hidden ? hide() : uncover());
    const scope = hidden || hiding.length > 0 ? "on every drive" : "on this drive";
    toast(`This place now shows ${hidden ? "as its town" : "by name"} ${scope}.`, {
      undo: () => Promise.all(done.map(({ undo }) => undo())),
    });
  }

  return (
    <SwitchField
      label={`Only the town for the ${which}`}
      hint={locked ? "It lies in a private favorite that you have deleted, and stays hidden." : undefined}
      value={locked || hiding.length > 0 || (place.private && !favorite)}
      disabled={locked}
      onChange={(hidden) => change(hidden).catch(toastError)}
    />
  );
}
