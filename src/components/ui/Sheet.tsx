import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space } from '../../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useOverlay } from './useOverlay';

export interface SheetProps {
  visible: boolean;
  title: string;
  onDismiss: () => void;
  /** Beside the button that closes it. */
  headerAction?: ReactNode;
  footer?: ReactNode;
}

export function Sheet({
  visible,
  title,
  onDismiss,
  headerAction,
  footer,
  children,
}: PropsWithChildren<SheetProps>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useOverlay(visible, title);
  if (!visible) return null;
  return (
    <Portal>
      <AboveKeyboard bottomInset={bottom} style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={onDismiss}
            style={styles.place}
            contentContainerStyle={styles.sheet}
          >
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              style={[styles.body, { paddingBottom: bottom + space.md }]}
            >
              <View style={styles.header}>
                <Text role="heading" variant="heading" style={styles.title}>
                  {title}
                </Text>
                {headerAction}
                <IconButton icon={X} label={t('close')} onPress={onDismiss} />
              </View>
              {children}
              {!!footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </Modal>
        </View>
      </AboveKeyboard>
    </Portal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  place: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    maxHeight: '95%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  body: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
  },
  title: { flex: 1, paddingVertical: space.sm },
  footer: { paddingHorizontal: space.lg, paddingTop: space.lg },
}));
