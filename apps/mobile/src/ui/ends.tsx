import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";
import { FLAT, space, themedStyles, useLargeText } from "./theme";
import { Touchable } from "./touchable";

interface EndsProps {
  from: string;
  to: string;
  /** On the right of each end: its time. */
  fromAside?: string;
  toAside?: string;
  /** Beneath a name: the address that it stands for. */
  fromDetail?: string;
  toDetail?: string;
  strong?: boolean;
  /** Makes each end a button that names its place. */
  onName?(end: "start" | "end"): void;
  /** What pressing an end does, where that is more than naming it. */
  action?: string;
}

/** A drive's two ends, behind the map's marks: a ring, a short line and a filled square. */
export function Ends(props: EndsProps) {
  const { from, to, fromAside, toAside, strong, onName, action = "Name this place" } = props;
  const styles = useStyles();
  const stacked = useLargeText();

  function end(name: string, aside: string | undefined, first: boolean) {
    const detail = first ? props.fromDetail : props.toDetail;
    const time = aside && <Text color="textMuted">{aside}</Text>;
    const line = (
      <>
        <View style={styles.marks}>
          <View style={[styles.link, !first && styles.drawn]} />
          <View style={first ? styles.ring : styles.square} />
          <View style={[styles.link, first && styles.drawn]} />
        </View>
        <View style={styles.words}>
          <View style={[styles.name, !!detail && styles.withDetail]}>
            <Text strong={strong} numberOfLines={2}>
              {name}
            </Text>
            {stacked && time}
            {!!detail && (
              <Text variant="caption" color="textMuted">
                {detail}
              </Text>
            )}
          </View>
          {onName && <Icon glyph={Pencil} color="textMuted" size={14} />}
        </View>
        {!stacked && time}
      </>
    );
    if (!onName) return <View style={styles.end}>{line}</View>;
    return (
      <Touchable
        aria-label={`${first ? "From" : "To"} ${name}${aside ? `, ${aside}` : ""}. ${action}`}
        onPress={() => onName(first ? "start" : "end")}
        style={styles.end}
      >
        {line}
      </Touchable>
    );
  }

  return (
    <View {...FLAT}>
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
  words: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.sm },
  name: { flexShrink: 1, paddingVertical: 2 },
  withDetail: { paddingVertical: space.sm },
}));
