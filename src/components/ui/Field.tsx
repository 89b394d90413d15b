import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, size } from '../../theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface HelpProps {
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
}

export interface FieldProps extends HelpProps {
  label: string;
  hideLabel?: boolean;
}

/** What every field has: its label above, its outline, and its help below. */
export function Field({
  label,
  hideLabel = false,
  hint,
  error,
  focused = false,
  children,
}: PropsWithChildren<FieldProps & { focused?: boolean }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View
        style={[styles.box, focused && styles.focused, !!error && styles.wrong]}
      >
        {children}
      </View>
      <FieldHelp hint={hint} error={error} />
    </View>
  );
}

export function FieldHelp({ hint, error }: HelpProps): ReactElement | null {
  useAnnouncement(error);
  if (error) {
    return (
      <Text role="alert" variant="label" tone="danger">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="small" tone="secondary">
      {hint}
    </Text>
  ) : null;
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    padding: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.accent },
  wrong: { borderColor: colors.danger },
}));
