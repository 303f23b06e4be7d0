import type { LineNote, Plan } from "@team-mileage/importers";
import { useMemo } from "react";
import { useAccount } from "../../data";
import { Card, Checkbox, countText, distanceText, LongList, numberText, Row, Section } from "../../ui";
import { whenText } from "./draft-row";
import type { ChoosingProps } from "./matches";

/** Every row of the file that does not simply come in, by its line and with the reason. */
export function RowAccount({ file: { importers }, plan, choices, onChange }: ChoosingProps) {
  const { unit } = useAccount().team;
  const standing = useMemo(() => {
    const having = (wanted: string) => plan.entries.filter((entry) => entry.standing === wanted);
    return { present: having("present"), overlaps: having("overlap"), repeats: having("repeat") };
  }, [plan]);

  const entries = (
    title: string,
    items: Plan["entries"],
    first: number,
    choice?: { label: string; key: "keepRepeats" | "keepOverlaps" },
  ) =>
    items.length > 0 && (
      <Section title={title} aside={numberText(items.length)}>
        {choice && (
          <Card>
            <Checkbox
              label={choice.label}
              checked={choices[choice.key]}
              onChange={(keep) => onChange({ ...choices, [choice.key]: keep })}
            />
          </Card>
        )}
        <LongList
          items={items}
          first={first}
          what={title}
          row={({ draft, repeats }, index) => (
            <Row
              key={index}
              title={importers.describePosition(draft) + (repeats ? ` repeats line ${repeats.line}` : "")}
              detail={whenText(draft)}
              value={distanceText(draft.distance.metres, unit)}
            />
          )}
        />
      </Section>
    );

  const notes = (title: string, items: LineNote[], first: number, note?: string) =>
    items.length > 0 && (
      <Section title={title} aside={numberText(items.length)} note={note}>
        <LongList
          items={items}
          first={first}
          what={title}
          row={(item, index) => (
            <Row key={index} title={importers.describePosition(item)} detail={item.message} />
          )}
        />
      </Section>
    );

  return (
    <>
      {notes(
        "Can't be read",
        plan.problems,
        5,
        "These are left out. Correct them and import the file again: only they will be added.",
      )}
      {entries("Repeated in the file", standing.repeats, 3, {
        label: `Keep ${countText(standing.repeats.length, "repeated row")}`,
        key: "keepRepeats",
      })}
      {entries("During a drive in your log", standing.overlaps, 3, {
        label: `Import ${countText(standing.overlaps.length, "overlapping drive")} anyway`,
        key: "keepOverlaps",
      })}
      {entries("In your log already", standing.present, 2)}
      {notes("Changed on the way in", plan.remarks, 3)}
      {notes("Not drives", plan.skipped, 2)}
    </>
  );
}
