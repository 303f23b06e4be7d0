import type { ReactNode } from "react";
import { View } from "react-native";
import { type Glyph, Icon } from "../icon";
import { Text } from "../text";
import { radius, size, space, themedStyles } from "../theme";
import { Touchable } from "../touchable";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export interface ValueProps<Value> extends FieldProps {
  value: Value;
  onChange(value: Value): void;
}

/** A label above a control, and its error or hint beneath. The control carries the label for screen readers. */
export function Field({
  label,
  hint,
  error,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }) {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" strong>
        {label}
      </Text>
      {children}
      <FieldNote id={noteId} hint={hint} error={error} />
    </View>
  );
}

export function FieldNote({ id, hint, error }: Omit<FieldProps, "label"> & { id?: string }) {
  if (!error && !hint) return null;
  return (
    <Text id={id} role={error ? "alert" : undefined} variant="caption" color={error ? "danger" : "textMuted"}>
      {error ?? hint}
    </Text>
  );
}

interface PickerFieldProps extends FieldProps {
  shown: string | null | undefined;
  icon: Glyph;
  onPress(): void;
}

/** A field whose value is chosen elsewhere: in a sheet, or in the phone's own picker. */
export function PickerField({ shown, icon, onPress, ...field }: PickerFieldProps) {
  const styles = useFieldStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown ?? "Choose"}`}
        onPress={onPress}
        style={[styles.box, styles.picker, !!field.error && styles.invalid]}
      >
        <Text color={shown ? "text" : "textMuted"} style={styles.shown}>
          {shown ?? "Choose"}
        </Text>
        <Icon glyph={icon} color="textMuted" />
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.target + 2,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  invalid: { borderColor: colors.danger },
  focused: { borderColor: colors.route, boxShadow: `0 0 0 1px ${colors.route}` },
  picker: { gap: space.sm, paddingHorizontal: space.md },
  shown: { flex: 1, paddingVertical: space.sm },
}));
