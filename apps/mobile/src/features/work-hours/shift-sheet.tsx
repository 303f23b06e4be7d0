import { clockTimeInput, isOvernight, type WorkDay } from "@team-mileage/domain";
import { useWatch } from "react-hook-form";
import { object } from "yup";
import { FieldPair, FormMoment, FormSubmit, FormSwitch, Sheet, useForm } from "../../ui";

const schema = object({
  start: clockTimeInput("Start").required("Choose the start."),
  end: clockTimeInput("End").required("Choose the end."),
});

interface ShiftSheetProps {
  title: string;
  day: WorkDay;
  /** Other days are on, which could take the same hours. */
  offerAll: boolean;
  onSave(hours: Pick<WorkDay, "start" | "end">, everyWorkDay: boolean): Promise<unknown>;
  onClose(): void;
}

export function ShiftSheet({ title, day, offerAll, onSave, onClose }: ShiftSheetProps) {
  const form = useForm({
    schema,
    defaults: { start: day.start, end: day.end, everyWorkDay: false },
    onSubmit: ({ everyWorkDay, ...hours }) => onSave(hours, everyWorkDay).then(onClose),
  });
  const [start, end] = useWatch({ control: form.control, name: ["start", "end"] });
  return (
    <Sheet title={title} onClose={onClose} dirty={form.dirty}>
      <FieldPair>
        <FormMoment form={form} name="start" mode="time" label="Start" />
        <FormMoment
          form={form}
          name="end"
          mode="time"
          label="End"
          hint={start && end && isOvernight({ start, end }) ? "On the next day" : undefined}
        />
      </FieldPair>
      {offerAll && <FormSwitch form={form} name="everyWorkDay" label="Use for all my work days" />}
      <FormSubmit form={form} label="Save hours" />
    </Sheet>
  );
}
