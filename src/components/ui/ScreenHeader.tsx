import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  /** A tab's header: a large title, and no way back. */
  large: boolean;
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  large,
  actions,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  return (
    <View style={[styles.header, large && styles.large]}>
      {!large && (
        <IconButton
          icon={ArrowLeft}
          label={t('back')}
          onPress={onBack ?? (() => navigation?.goBack())}
        />
      )}
      <Text
        role="heading"
        variant={large ? 'display' : 'heading'}
        numberOfLines={2}
        style={!large && styles.title}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 64,
    paddingHorizontal: 6,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  large: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
  },
  title: { flex: 1 },
});
