import type { Occurrence } from '@kinbell/domain';
import { Card, useMessages, useTheme } from '@kinbell/ui';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { dashboardMessages } from '../locales/dashboardMessages';
import { useFamilyNavigation } from '../navigation/routes';

interface PlayVideoButtonProps {
  occurrence: Occurrence;
}

export function PlayVideoButton({ occurrence }: PlayVideoButtonProps): ReactElement | null {
  const navigation = useFamilyNavigation();
  const { colors, metrics } = useTheme();
  const t = useMessages(dashboardMessages);
  if (occurrence.state !== 'done' || !occurrence.videoPath) return null;
  return (
    <Card
      aria-label={t('playVideo', { title: occurrence.title })}
      onPress={() => navigation.navigate('ConfirmationVideo', { occurrence })}
      style={[styles.button, { width: metrics.touchTarget }]}
    >
      <CirclePlay color={colors.primary} size={32} />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderWidth: 0,
    justifyContent: 'center',
    marginRight: -8,
    padding: 0,
  },
});
