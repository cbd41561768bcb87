import { AppText, Card, useTheme } from '@kinbell/ui';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface MenuRowProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  onPress(): void;
}

export function MenuRow({ icon: Icon, title, description, onPress }: MenuRowProps): ReactElement {
  const { colors, metrics } = useTheme();
  return (
    <Card onPress={onPress} style={styles.row}>
      <Icon color={colors.primary} size={metrics.iconSize} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={3}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      <ChevronRight color={colors.textMuted} size={metrics.iconSize} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
});
