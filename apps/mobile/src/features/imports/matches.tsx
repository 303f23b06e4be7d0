import type { Choices, Plan, PurposeMatch, VehicleMatch } from "@team-mileage/importers";
import { useState } from "react";
import { useLogbook, useVehicles } from "../../data";
import { countText, Key, LongList, type Option, OptionSheet, Row, Section } from "../../ui";
import { purposesOnOffer } from "./destination";
import type { OpenedFile } from "./importers";

type Match = PurposeMatch | VehicleMatch;

export interface ChoosingProps {
  file: OpenedFile;
  plan: Plan;
  choices: Choices;
  onChange(choices: Choices): void;
}

interface MatchListProps extends ChoosingProps {
  what: "purpose" | "vehicle";
  title: string;
  note?: string;
  matches: { match: Match; name: string | undefined }[];
  own: readonly { id: string; name: string }[];
}

/** How the file's names map to the account's. Pressing one picks another. */
function MatchList({
  file: { importers },
  choices,
  onChange,
  what,
  title,
  note,
  matches,
  own,
}: MatchListProps) {
  const [picking, setPicking] = useState<MatchListProps["matches"][number] | null>(null);
  if (matches.length === 0) return null;
  const optionsFor = (match: Match): Option[] => [
    ...(match.target === importers.CREATE
      ? [{ value: importers.CREATE, label: `Add it as a new ${what}` }]
      : []),
    ...own.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const nameOf = (name: string | undefined) => name || `No ${what} given`;
  return (
    <Section title={title} note={note}>
      <LongList
        items={matches}
        first={12}
        what={title}
        row={({ match, name }, index) => {
          const target = importers.targetOf(match, choices);
          return (
            <Row
              key={index}
              title={nameOf(name)}
              detail={countText(match.drives, "drive")}
              value={own.find(({ id }) => id === target)?.name ?? <Key label={`New ${what}`} />}
              onPress={() => setPicking({ match, name })}
            />
          );
        }}
      />
      {picking && (
        <OptionSheet
          label={nameOf(picking.name)}
          options={optionsFor(picking.match)}
          value={importers.targetOf(picking.match, choices)}
          onChange={(target) =>
            onChange({ ...choices, targets: new Map(choices.targets).set(picking.match, target) })
          }
          onClose={() => setPicking(null)}
        />
      )}
    </Section>
  );
}

export function Matches(props: ChoosingProps) {
  const { plan, choices } = props;
  const logbook = useLogbook();
  const vehicles = useVehicles();
  const purposes = [...new Set(plan.purposes.values())].sort((a, b) => b.drives - a.drives);
  return (
    <>
      {choices.business !== "unshared" && (
        <MatchList
          {...props}
          what="purpose"
          title="Purposes"
          note="Each drive takes the rate in force on its own date. A new purpose pays what the default one does. A name that is replaced stays in the drive's notes."
          matches={purposes.map((match) => ({ match, name: match.name }))}
          own={purposesOnOffer(logbook)}
        />
      )}
      <MatchList
        {...props}
        what="vehicle"
        title="Vehicles"
        matches={plan.vehicles.map((match) => ({ match, name: match.vehicle?.name }))}
        own={vehicles}
      />
    </>
  );
}
