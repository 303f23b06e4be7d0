import { type ReactNode, useState } from "react";
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { size, themedStyles } from "./theme";

interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  /** In a browser, takes the keyboard when it appears, so that Enter presses it. */
  autoFocus?: boolean;
  children?: ReactNode;
}

const takeFocus = (node: unknown) => (node as HTMLElement | null)?.focus({ preventScroll: true });

/** What every control stands on: a thumb-sized target with hover, pressed and disabled looks. */
export function Touchable({ role = "button", style, disabled, onPress, autoFocus, ...rest }: TouchableProps) {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  // Browsers expect the space bar to work a radio or a checkbox; react-native-web gives it to buttons only.
  const spaceBar = Platform.OS === "web" &&
    role !== "button" && {
      onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
        if (event.nativeEvent.key !== " " || disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      ref={autoFocus && Platform.OS === "web" ? takeFocus : undefined}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={({ pressed }) => [
        styles.target,
        style,
        (hovered || pressed) && !disabled && styles.washed,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...spaceBar}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: size.target, minWidth: size.target },
  // An inset shadow tints any background without replacing it.
  washed: { boxShadow: `inset 0 0 0 400px ${colors.wash}` },
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.45 },
}));
