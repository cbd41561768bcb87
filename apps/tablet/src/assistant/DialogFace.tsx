import { Badge, useMessages, useTheme } from '@kinbell/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Face } from '../face/Face';
import { assistantMessages } from '../locales/assistantMessages';
import { useTabletSelector } from '../state/hooks';
import { selectHasRecognitionFailed, selectVoiceStatus } from '../voice/voiceSlice';
import { selectDialog } from './dialogSlice';

const STATUS_ICONS = { listening: Mic, thinking: Ellipsis, speaking: Volume2 };

interface DialogFaceProps {
  style: StyleProp<ViewStyle>;
}

/** The face, and below it a word for what the assistant is doing. */
export function DialogFace({ style }: DialogFaceProps): ReactElement {
  const { metrics } = useTheme();
  const t = useMessages(assistantMessages);
  const { isThinking, mood } = useTabletSelector(selectDialog);
  const voiceStatus = useTabletSelector(selectVoiceStatus);
  const hasRecognitionFailed = useTabletSelector(selectHasRecognitionFailed);
  const status = isThinking ? 'thinking' : voiceStatus;

  return (
    <View style={[{ gap: metrics.gap }, style]}>
      <Face expression={mood ?? status} style={styles.face} />
      {/* The fixed height keeps the face still while there is no badge. */}
      <View style={{ height: metrics.fontSizes.caption * 2 }}>
        {status !== 'idle' && (
          <Badge
            tone="primary"
            icon={STATUS_ICONS[status]}
            label={t(status)}
            style={styles.badge}
          />
        )}
        {status === 'idle' && hasRecognitionFailed && (
          <Badge tone="warning" icon={MicOff} label={t('recognitionFailed')} style={styles.badge} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1 },
  badge: { alignSelf: 'center' },
});
