import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, useTheme, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export function LoadingView({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.centre}>
      <ActivityIndicator
        aria-label={label ?? t('loading')}
        size="large"
        color={colors.accent}
      />
      {!!label && (
        <Text tone="secondary" align="center">
          {label}
        </Text>
      )}
    </View>
  );
}

interface EmptyProps {
  title: string;
  body: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Takes the icon's place. */
  picture?: ReactNode;
  action?: ButtonProps;
}

export function EmptyView({
  title,
  body,
  icon,
  tone = 'accent',
  picture,
  action,
  children,
}: PropsWithChildren<EmptyProps>): ReactElement {
  return (
    <View style={styles.centre}>
      <View style={styles.picture}>
        {picture ?? (icon && <IconDisc icon={icon} tone={tone} size={72} />)}
      </View>
      <Text role="heading" variant="title" align="center" style={styles.words}>
        {title}
      </Text>
      <Text tone="secondary" align="center" style={styles.words}>
        {body}
      </Text>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

/** A search or filter that found nothing. Its action undoes it. */
export function NoMatchView({
  action,
  ...words
}: Pick<EmptyProps, 'title' | 'body' | 'action'>): ReactElement {
  return (
    <EmptyView
      {...words}
      icon={SearchX}
      tone="neutral"
      action={action && { variant: 'outline', ...action }}
    />
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  picture: { marginBottom: space.sm },
  words: { width: '100%', maxWidth: 300 },
  action: { marginTop: space.md, paddingHorizontal: space.xl },
});
