import type { ReactNode } from "react";
import { View } from "react-native";
import { type Glyph, Icon, Stack, space, Text, themedStyles } from "../../ui";

interface OfferProps {
  icon: Glyph;
  title: string;
  detail: string;
  /** Buttons. They move beneath the words where there is no room beside them. */
  children: ReactNode;
}

/** A ruled line that offers to do something for several drives. */
export function Offer({ icon, title, detail, children }: OfferProps) {
  const styles = useStyles();
  return (
    <Stack row wrap gap="sm" justify="flex-end" style={styles.offer}>
      <Stack row gap="md" style={styles.words}>
        <Icon glyph={icon} color="textMuted" />
        <View style={styles.fill}>
          <Text strong>{title}</Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </View>
      </Stack>
      <Stack row wrap gap="xs" justify="flex-end" style={styles.buttons}>
        {children}
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  offer: { paddingTop: space.md, borderTopColor: colors.rule, borderTopWidth: 1 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  fill: { flex: 1 },
  buttons: { flexShrink: 1 },
}));
