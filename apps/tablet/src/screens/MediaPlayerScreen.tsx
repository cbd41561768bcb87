import { AppText, Badge, Button, useMessages, useTheme } from '@kinbell/ui';
import List from 'lucide-react-native/icons/list';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { SplitView } from '../layout/SplitView';
import { useLayout } from '../layout/useLayout';
import { mediaMessages } from '../locales/mediaMessages';
import type { Player } from '../media/mediaSlice';
import { selectShouldPlay } from '../media/playbackSelectors';
import { PlayerControls } from '../media/PlayerControls';
import { PlayerViewport } from '../media/PlayerViewport';
import { useServices, useTabletSelector } from '../state/hooks';
import { selectHasRecognitionFailed } from '../voice/voiceSlice';

interface MediaPlayerScreenProps {
  player: Player;
}

export function MediaPlayerScreen({ player }: MediaPlayerScreenProps): ReactElement {
  const { media } = useServices();
  const { gap } = useTheme().metrics;
  const { isCompact } = useLayout();
  const t = useMessages(mediaMessages);
  const shouldPlay = useTabletSelector(selectShouldPlay);
  const hasRecognitionFailed = useTabletSelector(selectHasRecognitionFailed);
  return (
    <Screen>
      <ScreenHeader
        title={t(player.item.kind)}
        action={
          <Button variant="outlined" icon={List} label={t('list')} onPress={media.closePlayer} />
        }
      />
      <SplitView>
        <View style={[styles.fill, { gap: gap / 2 }]}>
          <PlayerViewport player={player} />
          <AppText variant="label" numberOfLines={isCompact ? 1 : 2}>
            {player.item.title}
          </AppText>
          {hasRecognitionFailed ? (
            <Badge tone="warning" icon={MicOff} label={t('recognitionFailed')} />
          ) : (
            <Badge tone="primary" icon={Mic} label={t(shouldPlay ? 'playingHint' : 'pausedHint')} />
          )}
        </View>
        <PlayerControls />
      </SplitView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
