import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Card } from './Card';

interface DisclosureButtonProps {
  label: string;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

/** The header of a section that expands and collapses. */
export function DisclosureButton({
  label,
  isExpanded,
  onChange,
}: DisclosureButtonProps): ReactElement {
  const { colors, metrics } = useTheme();
  const Chevron = isExpanded ? ChevronDown : ChevronRight;
  return (
    <Card
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={[styles.button, { gap: metrics.gap }]}
    >
      <Chevron color={colors.primary} size={metrics.iconSize} />
      <AppText variant="label" color="primary" style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: 'transparent',
    flexDirection: 'row',
    paddingVertical: 4,
  },
  label: { flex: 1 },
});
