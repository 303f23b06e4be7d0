import { useId } from "react";
import { View } from "react-native";
import { fonts } from "../fonts";
import { radius, space, useColors } from "../theme";
import { Field, useFieldStyles } from "./field";
import type { MomentFieldProps } from "./moment-field";

/** The browser's own date and time inputs, which follow its locale. */
export function MomentField({
  mode,
  latest = "9999-12-31",
  value,
  onChange,
  label,
  hint,
  error,
}: MomentFieldProps) {
  const styles = useFieldStyles();
  const noteId = useId();
  return (
    <Field label={label} hint={hint} error={error} noteId={noteId}>
      <View style={[styles.box, !!error && styles.invalid]}>
        <input
          type={mode}
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          max={mode === "date" ? latest : undefined}
          value={value ?? ""}
          onChange={(event) => onChange(event.target.value || null)}
          style={{
            flex: 1,
            alignSelf: "stretch",
            minWidth: 0,
            padding: `0 ${space.md}px`,
            border: 0,
            borderRadius: radius.control - 1,
            background: "none",
            color: useColors().text,
            font: `16px ${fonts.regular}`,
          }}
        />
      </View>
    </Field>
  );
}
