import { View, type ViewProps } from "react-native";
import { radius, size, space, themedStyles } from "./theme";

/** A map plate: the heavy frame around a map and its caption. Its content runs to the edges. */
export function Plate({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().plate, style]} {...rest} />;
}

/** A padded page of `surface`, for content that is not a list of rows. */
export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  plate: {
    overflow: "hidden",
    backgroundColor: colors.surface,
    borderColor: colors.text,
    borderWidth: size.frame,
    borderRadius: radius.control,
  },
  card: {
    gap: space.md,
    padding: space.lg,
    backgroundColor: colors.surface,
    borderBottomColor: colors.rule,
    borderBottomWidth: 1,
  },
}));
