import { Badge, useMessages } from '@kinbell/ui';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { alertMessages } from '../locales/alertMessages';
import { useTabletSelector } from '../state/hooks';
import type { TabletState } from '../state/store';
import { selectCaption, selectHasRecognitionFailed, selectVoiceStatus } from '../voice/voiceSlice';
import { selectAlertPrompt, selectAlertQuestion, selectIsAskingForVideo } from './alertSpeech';

interface ListeningBadgeProps {
  style: StyleProp<ViewStyle>;
}

/** The alert already shows a prompt's title and note, so its caption is the question. */
function selectAlertCaption(state: TabletState): string {
  const isFollowUp =
    selectVoiceStatus(state) === 'speaking' && selectCaption(state) !== selectAlertPrompt(state);
  return isFollowUp ? selectCaption(state) : selectAlertQuestion(state);
}

/** Captions what the alert is saying, or tells whether it can hear a reply. */
export function ListeningBadge({ style }: ListeningBadgeProps): ReactElement {
  const t = useMessages(alertMessages);
  const status = useTabletSelector(selectVoiceStatus);
  const caption = useTabletSelector(selectAlertCaption);
  const hasRecognitionFailed = useTabletSelector(selectHasRecognitionFailed);
  const isAskingForVideo = useTabletSelector(selectIsAskingForVideo);

  if (status !== 'speaking' && !isAskingForVideo) {
    if (hasRecognitionFailed)
      return <Badge tone="warning" icon={MicOff} label={t('recognitionFailed')} style={style} />;
    if (status === 'listening')
      return <Badge tone="primary" icon={Mic} label={t('listening')} style={style} />;
  }
  return <Badge tone="primary" icon={Volume2} label={caption} numberOfLines={2} style={style} />;
}
