import type { Drive } from "@team-mileage/client";
import { offeredPurposes, type Purpose } from "@team-mileage/domain";
import { useAccount, useSnapshot } from "../../data";
import {
  Banner,
  Button,
  countText,
  distanceText,
  moneyText,
  OptionSheet,
  rateText,
  Stack,
  Text,
} from "../../ui";
import { DriveEnds } from "./drive-ends";
import { rateFor, totalMetres, worthWith } from "./totals";

interface PurposeSheetProps {
  drives: readonly Drive[];
  onPick(purposeId: string): void;
  /** Also called just before `onPick`. */
  onClose(): void;
}

/** The purposes that a drive can take, the default first. A drive stays with the team that it was first claimed from. */
export function useOfferedPurposes(drive?: Drive): Purpose[] {
  const { rateBooks } = useAccount();
  const book = rateBooks.find(({ teamId }) => teamId === drive?.teamId) ?? rateBooks[0];
  return book ? offeredPurposes(book) : [];
}

/** Asks what business drives were for, and shows what each answer is worth. One tap finishes it. */
export function PurposeSheet({ drives, onPick, onClose }: PurposeSheetProps) {
  const { unit, currency } = useAccount().team;
  const purposes = useSnapshot((snapshot) => snapshot.purposes);
  const only = drives.length === 1 ? drives[0] : undefined;
  const offered = useOfferedPurposes(only);
  const current = only?.classification.status === "business" && only.classification.purposeId;
  const chosen = offered.find(({ id }) => id === current) ?? offered[0];

  const options = offered.map(({ id, name }) => {
    const rate = only && rateFor(only, id, purposes);
    const worth = worthWith(drives, id, purposes);
    return {
      value: id,
      label: name,
      detail: rate ? rateText(rate, currency) + (rate.provisional ? ", provisional" : "") : undefined,
      aside: worth === null ? "No rate yet" : moneyText(worth, currency),
    };
  });

  return (
    <OptionSheet
      label="Purpose"
      options={options}
      value={chosen?.id ?? null}
      onChange={onPick}
      onClose={onClose}
      header={
        <Stack row>
          <Stack fill>
            {only ? <DriveEnds drive={only} /> : <Text>{countText(drives.length, "drive")}</Text>}
          </Stack>
          <Text color="textMuted">{distanceText(totalMetres(drives, unit), unit)}</Text>
        </Stack>
      }
      footer={
        chosen ? (
          <Button
            kind="primary"
            label="Done"
            autoFocus
            onPress={() => {
              onClose();
              onPick(chosen.id);
            }}
          />
        ) : (
          <Banner message="Your team has no purpose to choose. An admin can add one under Team." />
        )
      }
    />
  );
}
