import { Badge, Card, useMessages, useTheme } from '@kinbell/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Expression } from '../face/expressions';
import { Face } from '../face/Face';
import { SplitView } from '../layout/SplitView';
import { useLayout } from '../layout/useLayout';
import { assistantMessages } from '../locales/assistantMessages';
import { useTabletSelector } from '../state/hooks';
import { selectHasRecognitionFailed, selectVoiceStatus } from '../voice/voiceSlice';

const STATUS_ICONS = { listening: Mic, thinking: Ellipsis, speaking: Volume2 };

interface DialogLayoutProps {
  isThinking?: boolean;
  /** Null makes the face follow the voice status. */
  expression: Expression | null;
  children: ReactNode;
}

/** The face with a word for what the assistant is doing, and a card for the captions. */
export function DialogLayout({
  isThinking,
  expression,
  children,
}: DialogLayoutProps): ReactElement {
  const { gap, fontSizes } = useTheme().metrics;
  const { isPortrait } = useLayout();
  const t = useMessages(assistantMessages);
  const voiceStatus = useTabletSelector(selectVoiceStatus);
  const hasRecognitionFailed = useTabletSelector(selectHasRecognitionFailed);
  const status = isThinking ? 'thinking' : voiceStatus;

  return (
    <SplitView>
      <View style={[styles.fill, { gap }]}>
        <Face expression={expression ?? status} style={styles.fill} />
        {/* The reserved height keeps the face still while there is no badge. */}
        <View style={{ minHeight: fontSizes.caption * 2 }}>
          {status !== 'idle' && (
            <Badge
              tone="primary"
              icon={STATUS_ICONS[status]}
              label={t(status)}
              style={styles.badge}
            />
          )}
          {status === 'idle' && hasRecognitionFailed && (
            <Badge
              tone="warning"
              icon={MicOff}
              label={t('recognitionFailed')}
              style={styles.badge}
            />
          )}
        </View>
      </View>
      <Card style={[styles.captions, { flex: isPortrait ? 1.3 : 2, gap, paddingVertical: gap }]}>
        {children}
      </Card>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  badge: { alignSelf: 'center' },
  captions: { justifyContent: 'center' },
});
