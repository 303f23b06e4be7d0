import type { Answers, Choices, Plan, Question } from "@team-mileage/importers";
import { createPlaceService } from "@team-mileage/places";
import { useState } from "react";
import { useAccount, useLogbook } from "../../data";
import { deviceTimeZone } from "../../ui";
import { destinationOf } from "./destination";
import { isAnswered } from "./file-questions";
import { chooseFile, type OpenedFile } from "./importers";
import { type Stage, useJob } from "./job";
import { saveImport } from "./save-import";

interface Chosen {
  file: OpenedFile;
  answers: Answers;
}
type Step = Chosen &
  (
    | { page: "columns" }
    | { page: "questions"; questions: Question[]; tried: boolean }
    | { page: "preview"; plan: Plan; choices: Choices }
  );

const needsMapping = ({ format, table, importers }: OpenedFile) =>
  format === "spreadsheet" || (table !== undefined && importers.lackingColumn(table.columns) !== null);

// Towns only. A geocoder would be sent a whole location history, point by point.
const offlinePlaces = createPlaceService({ favorites: () => [], recentDrives: () => [] });

/** An import from choosing its file to saving it. With no `step`, no file is chosen. */
export function useImport() {
  const logbook = useLogbook();
  const { team, user } = useAccount();
  const job = useJob();
  const [step, setStep] = useState<Step | null>(null);
  const [imported, setImported] = useState<number | null>(null);

  async function planFor({ file, answers }: Chosen, stage: Stage) {
    const pacing = stage("Checking the drives");
    return file.importers.planImport(file, answers, await destinationOf(logbook), pacing);
  }

  async function showQuestions({ file, answers }: Chosen, stage: Stage) {
    // Asked as if nothing had been answered, so that an earlier answer can be changed.
    const { timeZone, columns } = answers;
    const questions = file.table
      ? (await planFor({ file, answers: { timeZone, columns } }, stage)).questions
      : [];
    setStep({ page: "questions", file, answers, questions, tried: false });
  }

  async function showPreview({ file, answers }: Chosen, stage: Stage) {
    const plan = await planFor({ file, answers }, stage);
    // One member's rows may leave open what the whole file settled.
    const { questions } = plan;
    if (questions.length > 0) return setStep({ page: "questions", file, answers, questions, tried: true });
    await file.importers.nameEnds(plan, offlinePlaces.reverse, stage("Naming the places"));
    setStep({ page: "preview", file, answers, plan, choices: file.importers.usualChoices(team.solo) });
  }

  async function showFirstPage({ file, answers }: Chosen, stage: Stage) {
    if (needsMapping(file)) return setStep({ page: "columns", file, answers });
    return (file.format === "team-mileage-data" ? showPreview : showQuestions)({ file, answers }, stage);
  }

  async function open(stage: Stage) {
    const chosen = await chooseFile();
    if (!chosen) return;
    setImported(null);
    const pacing = stage(`Reading ${chosen.name}`);
    const { importers, bytes } = await chosen.read();
    const file = { ...(await importers.openImport(bytes, pacing)), importers, name: chosen.name };
    const member = file.table?.members.find((name) => name === user.displayName);
    await showFirstPage(
      { file, answers: { timeZone: deviceTimeZone(), columns: file.table?.columns, member } },
      stage,
    );
  }

  async function advance(stage: Stage) {
    if (!step) return open(stage);
    if (step.page === "columns") return showQuestions(step, stage);
    if (step.page === "questions") {
      const answered = isAnswered(step.file, step.answers, step.questions);
      return answered ? showPreview(step, stage) : setStep({ ...step, tried: true });
    }
    setImported(await saveImport(logbook, step.file, step.plan, step.choices, stage));
    setStep(null);
  }

  return {
    step,
    job,
    /** How many drives the last import saved. */
    imported,
    forgetImported: () => setImported(null),
    advance: () => job.run(advance),
    adjust: () => step && job.run((stage) => showFirstPage(step, stage)),
    startOver: () => job.run(async () => setStep(null)),
    answer: (answers: Answers) => setStep(step && { ...step, answers }),
    choose: (choices: Choices) => setStep(step?.page === "preview" ? { ...step, choices } : step),
  };
}
