import { AppText } from '@kinbell/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface FieldLayoutProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Field({ label, hint, error, children }: FieldLayoutProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="caption" isBold>
        {label}
      </AppText>
      {children}
      {(error ?? hint) ? (
        <AppText aria-live="polite" variant="caption" color={error ? 'danger' : 'textMuted'}>
          {error ?? hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
