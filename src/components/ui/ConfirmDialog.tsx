import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { radius, space } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';
import { useOverlay } from './useOverlay';

interface Props {
  visible: boolean;
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** For what can't be undone. */
  danger?: boolean;
  busy?: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  body,
  confirmLabel,
  cancelLabel,
  danger = false,
  busy = false,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<Props>): ReactElement | null {
  const { t } = useTranslation();
  useOverlay(visible, title);
  if (!visible) return null;
  return (
    <Portal>
      <Dialog
        visible
        dismissable={!busy}
        onDismiss={onCancel}
        style={styles.dialog}
      >
        <ScrollView
          role="alertdialog"
          aria-modal
          aria-label={title}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text tone="secondary">{body}</Text>
          {children}
          <View style={styles.buttons}>
            <Button
              deliberate
              label={confirmLabel}
              variant={danger ? 'danger' : 'primary'}
              busy={busy}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('cancel')}
              variant="text"
              disabled={busy}
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    marginHorizontal: 0,
    borderRadius: radius.sheet,
  },
  content: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingBottom: space.md,
  },
  buttons: { gap: space.xs, marginTop: space.md },
});
