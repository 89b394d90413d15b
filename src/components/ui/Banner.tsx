import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface Props {
  /** A `danger` banner is an alert: screen readers speak it at once. */
  tone: Tone;
  message: string;
  title?: string;
  icon?: LucideIcon;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy'>;
}

export function Banner({
  tone,
  message,
  title,
  icon: Icon = TONE_ICONS[tone],
  action,
}: Props): ReactElement {
  const { ink, tint } = useTheme().tones[tone];
  const urgent = tone === 'danger';
  useAnnouncement(urgent ? message : undefined);
  return (
    <View
      role={urgent ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <View style={styles.icon}>
        <Icon size={16} color={ink} />
      </View>
      <View style={styles.words}>
        {!!title && (
          <Text variant="smallStrong" tone={tone}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'small' : 'label'} tone={tone}>
          {message}
        </Text>
        {action && (
          <Button
            compact
            variant="text"
            ink={tone === 'neutral' ? undefined : ink}
            style={styles.action}
            {...action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  icon: { paddingTop: 2 },
  words: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -space.sm,
    marginTop: -space.xs,
    marginBottom: -space.sm,
  },
});
