import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useOverlay } from './useOverlay';

export interface SheetProps {
  visible: boolean;
  title: string;
  onDismiss: () => void;
}

export function Sheet({
  visible,
  title,
  onDismiss,
  children,
}: PropsWithChildren<SheetProps>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useOverlay(visible, title);
  if (!visible) return null;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        style={styles.place}
        contentContainerStyle={styles.sheet}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.body}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('close')} onPress={onDismiss} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={{ paddingBottom: bottom + space.md }}
          >
            {children}
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  place: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    maxHeight: '85%',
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
  title: { flex: 1 },
}));
