import { useState } from "react";
import { View } from "react-native";
import { useSnapshot } from "../../data";
import { OptionSheet, Row, Segmented, Stack } from "../../ui";
import { PurposeSheet } from "../drives/purpose-sheet";
import { useClassify } from "../drives/use-classify";
import { KIND_OPTIONS } from "../manual-drive/drive-fields";
import { personalAs } from "../manual-drive/manual-drive";
import type { DriveProps } from "./use-drive-edit";
import { ValueCard } from "./value-card";

const STATUS_OPTIONS = [
  { value: "personal", label: "Personal" },
  { value: "unclassified", label: "Unclassified" },
  { value: "business", label: "Business" },
] as const;

export function ClassificationSection({ drive }: DriveProps) {
  const classify = useClassify();
  const purposes = useSnapshot((snapshot) => snapshot.purposes);
  const [choosing, setChoosing] = useState<"purpose" | "kind">();
  const now = drive.classification;
  const kind = now.status === "personal" ? (now.kind ?? "other") : null;

  return (
    <Stack gap="md">
      <Segmented
        label="Classification"
        options={STATUS_OPTIONS}
        value={now.status}
        onChange={(status) => {
          if (status === "business") setChoosing("purpose");
          else if (status !== now.status) void classify([drive], { status });
        }}
      />
      {now.status === "business" && (
        <View>
          <ValueCard drive={drive} />
          <Row
            title="Purpose"
            value={purposes.get(now.purposeId)?.purpose.name}
            onPress={() => setChoosing("purpose")}
          />
        </View>
      )}
      {kind && kind !== "notDriving" && (
        <Row
          title="Kind"
          detail="For your own tax records"
          value={KIND_OPTIONS.find(({ value }) => value === kind)?.label}
          onPress={() => setChoosing("kind")}
        />
      )}
      {choosing === "purpose" && (
        <PurposeSheet
          drives={[drive]}
          onPick={(purposeId) => classify([drive], { status: "business", purposeId })}
          onClose={() => setChoosing(undefined)}
        />
      )}
      {choosing === "kind" && (
        <OptionSheet
          label="Kind"
          options={KIND_OPTIONS}
          value={kind}
          onChange={(chosen) => classify([drive], personalAs(chosen))}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </Stack>
  );
}
