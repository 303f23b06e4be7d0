import { View } from "react-native";
import { Text } from "./text";
import { space, themedStyles } from "./theme";

interface EndsProps {
  from: string;
  to: string;
  /** On the right of each end: its time. */
  fromAside?: string;
  toAside?: string;
  strong?: boolean;
}

/** A drive's two ends, behind the map's marks: a ring, a short line and a filled square. */
export function Ends({ from, to, fromAside, toAside, strong }: EndsProps) {
  const styles = useStyles();

  function end(name: string, aside: string | undefined, first: boolean) {
    return (
      <View style={styles.end}>
        <View style={styles.marks}>
          <View style={[styles.link, !first && styles.drawn]} />
          <View style={first ? styles.ring : styles.square} />
          <View style={[styles.link, first && styles.drawn]} />
        </View>
        <Text strong={strong} numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        {aside && <Text color="textMuted">{aside}</Text>}
      </View>
    );
  }

  return (
    <View>
      {end(from, fromAside, true)}
      {end(to, toAside, false)}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  end: { flexDirection: "row", alignItems: "center", gap: space.md },
  marks: { alignSelf: "stretch", alignItems: "center", width: 12 },
  link: { flex: 1, width: 2 },
  drawn: { backgroundColor: colors.route },
  ring: { width: 12, height: 12, borderRadius: 6, borderWidth: 2.5, borderColor: colors.route },
  square: { width: 10, height: 10, backgroundColor: colors.route },
  name: { flex: 1, paddingVertical: 2 },
}));
