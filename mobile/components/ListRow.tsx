import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Divider } from "./Layout";
import { Tap } from "./Tap";
import { Text } from "./Text";

interface Props {
  icon?: IconName;
  isWarning?: boolean;
  title: string;
  value?: string;
  onPress: () => unknown;
}

/** A line in a card that opens something. */
export const ListRow = ({ icon, isWarning, title, value, onPress }: Props): ReactElement => (
  <Tap label={value ? `${title}, ${value}` : title} onPress={onPress} style={styles.row}>
    {icon && <Icon name={icon} size={22} color={isWarning ? "onWarm" : "textSoft"} />}
    <View style={styles.words}>
      <Text variant={isWarning ? "cardBody" : "body"}>{title}</Text>
      {!!value && (
        <Text variant="secondary" color="textSoft">
          {value}
        </Text>
      )}
    </View>
    <Icon name="chevron-right" color="textSoft" />
  </Tap>
);

/** Puts a line between each of its children. */
export const Divided = ({ children }: { children: ReactNode }): ReactElement => (
  <View>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={(child as ReactElement).key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 6 },
  words: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
});
