import type { Answers, Choices, Plan, Question } from "@team-mileage/importers";
import { createPlaceService } from "@team-mileage/places";
import { useState } from "react";
import { useAccount, useLogbook } from "../../data";
import { deviceTimeZone } from "../../ui";
import { destinationOf } from "./destination";
import { canBeRead, isAnswered } from "./file-questions";
import { chooseFile, type OpenedFile } from "./importers";
import { type Stage, useJob } from "./job";
import { saveImport } from "./save-import";

interface Asking {
  file: OpenedFile;
  answers: Answers;
  questions: Question[];
  tried: boolean;
}
/** With a preview, the questions are answered. */
type Step = Asking & { preview?: { plan: Plan; choices: Choices } };

// Towns only. A geocoder would be sent a whole location history, point by point.
const offlinePlaces = createPlaceService({ favorites: () => [], recentDrives: () => [] });

/** An import from choosing its file to saving it. With no `step`, no file is chosen. */
export function useImport() {
  const logbook = useLogbook();
  const { team, user } = useAccount();
  const job = useJob();
  const [step, setStep] = useState<Step | null>(null);
  const [imported, setImported] = useState<number | null>(null);

  async function planFor({ file, answers }: Asking, stage: Stage) {
    const pacing = stage("Checking the drives");
    return file.importers.planImport(file, answers, await destinationOf(logbook), pacing);
  }

  async function showPreview(asking: Asking, stage: Stage) {
    const plan = await planFor(asking, stage);
    // Other columns can raise other questions.
    if (plan.questions.length > 0) {
      const earlier = asking.questions.filter(({ about }) => asking.answers[about]);
      return setStep({ ...asking, questions: [...plan.questions, ...earlier], tried: true });
    }
    const { nameEnds, usualChoices } = asking.file.importers;
    await nameEnds(plan, offlinePlaces.reverse, stage("Naming the places"));
    setStep({ ...asking, preview: { plan, choices: usualChoices(team.solo) } });
  }

  async function open(stage: Stage) {
    const chosen = await chooseFile();
    if (!chosen) return;
    setImported(null);
    const pacing = stage(`Reading ${chosen.name}`);
    const { importers, bytes } = await chosen.read();
    const file = { ...(await importers.openImport(bytes, pacing)), importers, name: chosen.name };
    const member = file.table?.members.find((name) => name === user.displayName);
    const answers = { timeZone: deviceTimeZone(), columns: file.table?.columns, member };
    const asking: Asking = { file, answers, questions: [], tried: false };
    if (file.format === "team-mileage-data") return showPreview(asking, stage);
    if (file.table && canBeRead(file, answers)) asking.questions = (await planFor(asking, stage)).questions;
    setStep(asking);
  }

  async function save(stage: Stage) {
    if (!step?.preview) return;
    const drives = await saveImport(logbook, step.file, step.preview.plan, step.preview.choices, stage);
    setStep(null);
    setImported(drives);
  }

  return {
    step,
    job,
    /** How many drives the last import saved. */
    imported,
    forgetImported: () => setImported(null),
    open: () => job.run(open),
    save: () => job.run(save),
    startOver: () => job.run(async () => setStep(null)),
    answer: (answers: Answers) => setStep(step && { ...step, answers, preview: undefined }),
    choose: (choices: Choices) =>
      setStep(step?.preview ? { ...step, preview: { ...step.preview, choices } } : step),
    preview() {
      if (!step) return;
      if (!isAnswered(step.file, step.answers, step.questions)) return setStep({ ...step, tried: true });
      return job.run((stage) => showPreview(step, stage));
    },
  };
}
