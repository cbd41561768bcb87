import type { Occurrence } from '@kinbell/domain';
import { AppText, useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Face } from '../face/Face';
import { PagedScrollView } from '../layout/PagedScrollView';
import { SplitView } from '../layout/SplitView';
import { chooseTextVariant, countColumns } from '../layout/textFit';
import { useLayout } from '../layout/useLayout';
import { useTabletSelector } from '../state/hooks';
import { selectVoiceStatus } from '../voice/voiceSlice';
import { ListeningBadge } from './ListeningBadge';

const MAX_COLUMN_COUNT_WITH_FACE = 80;

interface AlertDetailsProps {
  occurrence: Occurrence;
}

/** The face, title and note of an alert. Long text is smaller and takes the space of the face. */
export function AlertDetails({ occurrence: { title, note } }: AlertDetailsProps): ReactElement {
  const { gap } = useTheme().metrics;
  const { isPortrait } = useLayout();
  const voiceStatus = useTabletSelector(selectVoiceStatus);
  const hasFace = countColumns(title + (note ?? '')) <= MAX_COLUMN_COUNT_WITH_FACE;
  const isCentered = hasFace && isPortrait;
  const titleVariant = chooseTextVariant(title, {
    display: hasFace ? 20 : 0,
    title: note ? 28 : 48,
    heading: 80,
  });
  const noteVariant = titleVariant === 'display' ? 'heading' : 'body';

  return (
    <SplitView>
      {hasFace && (
        <Face expression={voiceStatus} style={[styles.face, !isPortrait && { marginRight: gap }]} />
      )}
      <View style={[isPortrait ? styles.portraitText : styles.landscapeText, { gap }]}>
        <PagedScrollView>
          <AppText role="alert" variant={titleVariant} isCentered={isCentered}>
            {title}
          </AppText>
          {note ? (
            <AppText variant={noteVariant} isBold={false} isCentered={isCentered}>
              {note}
            </AppText>
          ) : null}
        </PagedScrollView>
        <ListeningBadge style={isCentered && styles.centered} />
      </View>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1 },
  landscapeText: { flex: 3, justifyContent: 'center' },
  portraitText: { flexShrink: 1, marginBottom: 16 },
  centered: { alignSelf: 'center' },
});
