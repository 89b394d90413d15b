import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

export function Divider({ inset }: { inset?: boolean }): ReactElement {
  return <PaperDivider horizontalInset={inset} style={styles.line} />;
}

const styles = StyleSheet.create({ line: { height: 1 } });
