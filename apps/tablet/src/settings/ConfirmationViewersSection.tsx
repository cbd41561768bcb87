import { formatList } from '@kinbell/domain';
import { AppText, Card, useLocale, useMessages, useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { selectCircle } from '../circle/circleSlice';
import { settingsMessages } from '../locales/settingsMessages';
import { useTabletSelector } from '../state/hooks';
import { SettingsSection } from './SettingsSection';

export function ConfirmationViewersSection(): ReactElement {
  const { metrics } = useTheme();
  const locale = useLocale();
  const t = useMessages(settingsMessages);
  const members = useTabletSelector(selectCircle)?.members ?? [];
  const owner = members.find(member => member.role === 'owner');
  const viewerNames = members
    .filter(member => member.seesConfirmations)
    .map(member => member.displayName);

  return (
    <SettingsSection title={t('viewers')}>
      <Card style={{ paddingVertical: metrics.gap }}>
        <AppText>{viewerNames.length > 0 ? formatList(viewerNames, locale) : t('nobody')}</AppText>
        {owner && (
          <AppText variant="caption" color="textMuted">
            {t('viewersHint', { name: owner.displayName })}
          </AppText>
        )}
      </Card>
    </SettingsSection>
  );
}
