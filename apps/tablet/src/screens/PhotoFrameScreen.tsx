import { AppText, EmptyState, PRESSED_OPACITY, useMessages, useTheme } from '@kinbell/ui';
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useTapGuard } from '../alerts/useTapGuard';
import { selectCircle } from '../circle/circleSlice';
import { useLayout } from '../layout/useLayout';
import { photoMessages } from '../locales/photoMessages';
import { selectCurrentSlide, selectPhotos, type Slide } from '../photos/photoSlice';
import { NextReminderSummary } from '../reminders/NextReminderSummary';
import { useServices, useTabletSelector } from '../state/hooks';

const CROSSFADE_DURATION_MS = 600;

export function PhotoFrameScreen(): ReactElement {
  const { photoFrame } = useServices();
  const { metrics } = useTheme();
  const { isPortrait } = useLayout();
  const t = useMessages(photoMessages);
  const slide = useTabletSelector(selectCurrentSlide);
  const hasPhotos = useTabletSelector(state => selectPhotos(state).length > 0);
  const isGuarded = useTapGuard('photoFrame');
  const footerStyle = {
    columnGap: metrics.padding * 3,
    rowGap: metrics.gap,
    paddingHorizontal: metrics.padding,
    paddingVertical: metrics.padding / 2,
  };

  return (
    <Pressable
      role="button"
      accessibilityHint={t('tapHint')}
      disabled={isGuarded}
      onPress={photoFrame.closeFrame}
      style={({ pressed }) => [styles.fill, pressed && styles.pressed]}
    >
      <SafeAreaView style={styles.fill}>
        {slide ? (
          <Image
            accessibilityLabel={t('familyPhoto')}
            source={{ uri: slide.uri }}
            cachePolicy="none"
            contentFit="contain"
            transition={CROSSFADE_DURATION_MS}
            style={styles.fill}
          />
        ) : (
          <EmptyState
            icon={ImageIcon}
            title={t(hasPhotos ? 'downloading' : 'empty')}
            message={t('tapHint')}
          />
        )}
        <View style={[footerStyle, !isPortrait && styles.row]}>
          <View style={!isPortrait && styles.fill}>{slide && <SlideCaption slide={slide} />}</View>
          <View style={!isPortrait && styles.landscapeSummary}>
            <NextReminderSummary isSingleLine={isPortrait} />
          </View>
        </View>
      </SafeAreaView>
    </Pressable>
  );
}

function SlideCaption({ slide: { caption, senderId } }: { slide: Slide }): ReactElement {
  const t = useMessages(photoMessages);
  const circle = useTabletSelector(selectCircle);
  const sender = circle?.members.find(({ accountId }) => accountId === senderId);
  return (
    <>
      {caption ? <AppText variant="label">{caption.replace(/\s+/g, ' ')}</AppText> : null}
      {sender && (
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {t('fromSender', { name: sender.displayName })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  row: { alignItems: 'center', flexDirection: 'row' },
  landscapeSummary: { maxWidth: '35%' },
});
