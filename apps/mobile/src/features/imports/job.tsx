import type { Pacing } from "@team-mileage/importers";
import { useEffect, useRef, useState } from "react";
import { Button, errorMessage, ProgressBar, Stack, Text } from "../../ui";

interface Progress {
  label: string;
  fraction: number;
  cancel?(): void;
}

/** Starts a stage of a job. One that saves can't be cancelled: it is whole or nothing. */
export type Stage = (label: string, options?: { saving: boolean }) => Required<Pacing>;

/** One long job at a time, with its progress and why it failed. Leaving the screen cancels it. */
export function useJob() {
  const [progress, setProgress] = useState<Progress | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function run(work: (stage: Stage) => Promise<void>) {
    running.current?.abort();
    const controller = new AbortController();
    running.current = controller;
    setFailure(null);
    try {
      await work((label, options) => {
        if (controller.signal.aborted) throw new Error("Cancelled");
        const cancel = options?.saving ? undefined : () => controller.abort();
        let shown = -1;
        function onProgress(fraction: number) {
          // Each step redraws the screen, which takes time from the job.
          const percent = Math.floor(fraction * 100);
          if (percent !== shown) setProgress({ label, fraction, cancel });
          shown = percent;
        }
        onProgress(0);
        return { onProgress, signal: controller.signal };
      });
    } catch (error) {
      if (!controller.signal.aborted) setFailure(errorMessage(error));
    } finally {
      if (running.current === controller) setProgress(null);
    }
  }
  return { run, progress, failure };
}

export function JobProgress({ label, fraction, cancel }: Progress) {
  return (
    <Stack gap="md">
      <Text>{label}…</Text>
      <ProgressBar label={label} fraction={fraction} />
      {cancel && <Button label="Cancel" onPress={cancel} />}
    </Stack>
  );
}
