import type { Vehicle } from "@team-mileage/client";
import {
  dateInput,
  formatDecimal,
  type OdometerReading,
  parseDistance,
  readingInput,
  toHundredths,
  type Unit,
  type VehicleFields,
  withReading,
  yearRange,
} from "@team-mileage/domain";
import { object } from "yup";
import { useLogbook } from "../../data";
import { Button, FormDecimal, FormMoment, FormSubmit, Sheet, toast, today, useForm } from "../../ui";

interface VehicleSheetProps {
  vehicle: Vehicle;
  onClose(): void;
}

const pastDate = () =>
  dateInput().test("past", "The date can't be in the future.", (date) => !date || date <= today());
const inServiceSchema = object({ date: pastDate().nullable() });
const readingSchema = object({ date: pastDate().required("Choose the date."), reading: readingInput() });

function useSave({ vehicle, onClose }: VehicleSheetProps) {
  const logbook = useLogbook();
  return async (edit: Partial<VehicleFields>, message: string) => {
    const done = await logbook.editVehicle(vehicle.id, edit);
    onClose();
    toast(message, done);
  };
}

export function InServiceSheet(props: VehicleSheetProps) {
  const { vehicle, onClose } = props;
  const save = useSave(props);
  const form = useForm({
    schema: inServiceSchema,
    defaults: { date: vehicle.inServiceOn },
    onSubmit: ({ date }) => save({ inServiceOn: date }, "Date saved."),
  });
  return (
    <Sheet title={vehicle.name} onClose={onClose} dirty={form.dirty}>
      <FormMoment
        form={form}
        name="date"
        mode="date"
        label="In service since"
        hint="The day on which you first used it for business."
        latest={today()}
        optional
      />
      <FormSubmit form={form} label="Save" />
    </Sheet>
  );
}

/** Adds an odometer reading, or edits the one given. */
export function ReadingSheet(
  props: VehicleSheetProps & { year: number; unit: Unit; reading?: OdometerReading },
) {
  const { vehicle, onClose, year, unit, reading } = props;
  const save = useSave(props);
  const others = vehicle.odometer.filter(({ date }) => date !== reading?.date);
  const { from, to } = yearRange(year);
  const wanted = [from, to].find((end) => end <= today() && others.every(({ date }) => date !== end));

  const form = useForm({
    schema: readingSchema,
    defaults: {
      date: reading?.date ?? wanted ?? today(),
      reading: reading ? formatDecimal(toHundredths(reading.metres, unit), 2, 0) : null,
    },
    onSubmit(typed) {
      const metres = parseDistance(typed.reading ?? "", unit) ?? 0;
      return save({ odometer: withReading(others, { date: typed.date, metres }) }, "Reading saved.");
    },
  });
  return (
    <Sheet title={`Odometer of ${vehicle.name}`} onClose={onClose} dirty={form.dirty}>
      <FormMoment
        form={form}
        name="date"
        mode="date"
        label="Date"
        hint="Read after that day's drives, or before them on 1 January and the first day in service."
        latest={today()}
      />
      <FormDecimal form={form} name="reading" label="Reading" suffix={unit} autoFocus selectTextOnFocus />
      <FormSubmit form={form} label="Save reading" />
      {reading && (
        <Button
          kind="danger"
          label="Delete reading"
          onPress={() => save({ odometer: others }, "Reading deleted.").catch(form.fail)}
        />
      )}
    </Sheet>
  );
}
