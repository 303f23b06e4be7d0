import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { Platform, StyleSheet, Switch, View } from "react-native";
import { type ChoiceProps, Segmented } from "../choice";
import { OptionSheet } from "../option-sheet";
import { Stack } from "../stack";
import { Text } from "../text";
import { size, useColors } from "../theme";
import { Field, FieldNote, type FieldProps, PickerField, type ValueProps } from "./field";

export type ChoiceFieldProps<Value extends string = string> = FieldProps & ChoiceProps<Value>;

export function SelectField<Value extends string>({ hint, error, ...choice }: ChoiceFieldProps<Value>) {
  const [open, setOpen] = useState(false);
  const shown = choice.options.find((option) => option.value === choice.value)?.label;
  return (
    <>
      <PickerField
        label={choice.label}
        hint={hint}
        error={error}
        shown={shown}
        icon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && <OptionSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}

export function SegmentedField<Value extends string>({ hint, error, ...choice }: ChoiceFieldProps<Value>) {
  return (
    <Field label={choice.label} hint={hint} error={error}>
      <Segmented {...choice} />
    </Field>
  );
}

// A phone keeps its own thumb. A browser's would be teal.
const WEB_THUMB = Platform.select({ web: { thumbColor: "white", activeThumbColor: "white" } });

export type SwitchFieldProps = ValueProps<boolean> & { disabled?: boolean };

export function SwitchField({ label, hint, error, value, onChange, disabled }: SwitchFieldProps) {
  const colors = useColors();
  return (
    <Stack row style={styles.line}>
      {/* The words are part of the target. */}
      <View
        style={styles.words}
        onStartShouldSetResponder={() => !disabled}
        onResponderRelease={() => onChange(!value)}
      >
        <Text aria-hidden>{label}</Text>
        <FieldNote hint={hint} error={error} />
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.business }}
        {...WEB_THUMB}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: size.target },
  words: { flex: 1, alignSelf: "stretch", justifyContent: "center" },
});
