import { Fragment, type ComponentProps, type ReactElement } from "react";
import { Platform, StyleSheet, Text, type TextStyle } from "react-native";
import { Words } from "./Words";

type Props = Omit<ComponentProps<typeof Words>, "children"> & { parts: string[]; between?: string };

/** One text whose lines, in a browser, break between its parts where they can. */
export function Phrased({ parts, between = " ", ...rest }: Props): ReactElement {
  if (Platform.OS !== "web") return <Words {...rest}>{parts.join(between)}</Words>;
  return (
    <Words {...rest}>
      {parts.map((part, index) => (
        <Fragment key={index}>
          {index > 0 && between}
          <Text style={styles.part}>{part}</Text>
        </Fragment>
      ))}
    </Words>
  );
}

const styles = StyleSheet.create({ part: { display: "inline-block" as TextStyle["display"] } });
