import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";
import { radius, space, themedStyles } from "./theme";
import { Touchable } from "./touchable";

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
  /** On the right: a figure. */
  aside?: string;
}

interface MarkProps extends Omit<Option, "value"> {
  checked: boolean;
  onChange(checked: boolean): void;
  /** Shows only the mark, as at the start of a row. */
  hideLabel?: boolean;
  disabled?: boolean;
}

/** The box or ring alone, for a row that is itself the control. */
export function Mark({ role, checked }: { role: "checkbox" | "radio"; checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[role], checked && styles.checked]}>
      {checked &&
        (role === "radio" ? <View style={styles.dot} /> : <Icon glyph={Check} color="surface" size={16} />)}
    </View>
  );
}

function Marked({
  role,
  label,
  detail,
  aside,
  checked,
  onChange,
  hideLabel,
  disabled,
}: MarkProps & { role: "checkbox" | "radio" }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      aria-label={hideLabel ? label : undefined}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.choice, hideLabel && styles.alone]}
    >
      <Mark role={role} checked={checked} />
      {!hideLabel && (
        <View style={styles.words}>
          <Text>{label}</Text>
          {detail && (
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          )}
        </View>
      )}
      {aside && <Text strong={checked}>{aside}</Text>}
    </Touchable>
  );
}

export const Checkbox = (props: MarkProps) => <Marked role="checkbox" {...props} />;

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** One of several, each on its own line. Pressing the chosen one reports it again. */
export function RadioList<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Marked
          key={option.value}
          role="radio"
          label={option.label}
          detail={option.detail}
          aside={option.aside}
          checked={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** One of two to four short words, side by side. */
export function Segmented<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.checked]}
          >
            <Text strong={chosen} color={chosen ? "surface" : "text"} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  choice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.control,
  },
  alone: { justifyContent: "center" },
  mark: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checkbox: { borderRadius: radius.key },
  radio: { borderRadius: 11 },
  checked: { backgroundColor: colors.text, borderColor: colors.text },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.surface },
  words: { flex: 1 },
  segments: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 1,
    overflow: "hidden",
    backgroundColor: colors.outline,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  segment: { flexGrow: 1, justifyContent: "center", padding: space.sm, backgroundColor: colors.surface },
}));
