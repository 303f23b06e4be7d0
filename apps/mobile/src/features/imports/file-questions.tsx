import { STATUS_NAMES, STATUSES } from "@team-mileage/domain";
import type { Answers, LineNote, Question } from "@team-mileage/importers";
import { Card, Field, type Option, RadioList, Section, SegmentedField, SelectField } from "../../ui";
import type { OpenedFile } from "./importers";
import { ZoneField } from "./zone-field";

const ASKED: Record<Question["about"], { label: string; options: Option[] }> = {
  dateOrder: {
    label: "Order of the dates",
    options: [
      { value: "mdy", label: "Month first", detail: "03/04 is March 4" },
      { value: "dmy", label: "Day first", detail: "03/04 is 3 April" },
    ],
  },
  unit: {
    label: "Distances are in",
    options: [
      { value: "mi", label: "Miles" },
      { value: "km", label: "Kilometers" },
    ],
  },
  decimalMark: {
    label: "Decimal mark",
    options: [
      { value: "point", label: "A point", detail: "1,234.5" },
      { value: "comma", label: "A comma", detail: "1.234,5" },
    ],
  },
};
const STATUS_OPTIONS = STATUSES.map((value) => ({ value, label: STATUS_NAMES[value] }));

export const isAnswered = ({ table }: OpenedFile, answers: Answers, questions: Question[]) =>
  questions.every(({ about }) => answers[about]) && ((table?.members.length ?? 0) < 2 || !!answers.member);

interface FileQuestionsProps {
  file: OpenedFile;
  questions: Question[];
  answers: Answers;
  /** The user has tried to go on, so what is missing is marked. */
  tried: boolean;
  onChange(answers: Answers): void;
}

export function FileQuestions({ file, questions, answers, tried, onChange }: FileQuestionsProps) {
  const { table, importers } = file;
  const answer = (given: Partial<Answers>) => onChange({ ...answers, ...given });
  const doubt = (note: LineNote) => `${importers.describePosition(note)}: ${note.message}`;
  return (
    <Section title="About the file">
      <Card>
        {questions.map(({ about, ...note }) => (
          <Field
            key={about}
            label={ASKED[about].label}
            hint={doubt(note)}
            error={tried && !answers[about] ? `${doubt(note)} Pick one.` : undefined}
          >
            <RadioList
              {...ASKED[about]}
              value={answers[about] ?? null}
              onChange={(value) => answer({ [about]: value })}
            />
          </Field>
        ))}
        {table && table.members.length > 1 && (
          <SelectField
            label="Whose drives"
            hint="The file holds several people's drives. Only yours belong in your log."
            error={tried && !answers.member ? "Pick your name." : undefined}
            options={table.members.map((name) => ({ value: name, label: name }))}
            value={answers.member ?? null}
            onChange={(member) => answer({ member })}
          />
        )}
        {table?.encodings && (
          <SelectField
            label="Which reads right?"
            hint="The file does not say which alphabet it uses."
            options={table.encodings.map(({ encoding, name, sample }) => ({
              value: encoding,
              label: sample,
              detail: name,
            }))}
            value={answers.encoding ?? table.encodings[0]?.encoding ?? null}
            onChange={(encoding) => answer({ encoding })}
          />
        )}
        <ZoneField
          value={answers.timeZone}
          onChange={(timeZone) => answer({ timeZone })}
          hint="Where you drove. Used wherever the file names no zone."
        />
        {file.format === "spreadsheet" && (
          <SegmentedField
            label="Drives not marked business or personal are"
            options={STATUS_OPTIONS}
            value={answers.status ?? "unclassified"}
            onChange={(status) => answer({ status })}
          />
        )}
      </Card>
    </Section>
  );
}
