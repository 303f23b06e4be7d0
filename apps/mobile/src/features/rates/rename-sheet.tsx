import { nameInput } from "@team-mileage/domain";
import { object } from "yup";
import { useServerWrite } from "../../data";
import { FormSubmit, FormText, Sheet, useForm } from "../../ui";

const schema = object({ name: nameInput().required() });

/** Renames the program or purpose at an API path. */
export function RenameSheet({ path, name, onClose }: { path: string; name: string; onClose(): void }) {
  const write = useServerWrite();
  const form = useForm({
    schema,
    defaults: { name },
    onSubmit: (body) => write("PATCH", path, body).then(onClose),
  });
  return (
    <Sheet title="Rename" dirty={form.dirty} onClose={onClose}>
      <FormText form={form} name="name" label="Name" />
      <FormSubmit form={form} label="Save" />
    </Sheet>
  );
}
