import { LIGHT_COLORS, useClockValue, useMessages, useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { faceMessages } from '../locales/faceMessages';
import { useCore } from '../state/hooks';
import {
  ANIMATION_FRAME_MS,
  type Expression,
  FEATURES,
  getMouthPath,
  isBlinking,
} from './expressions';

const SKIN_COLOR = '#F7CE6B';
const CHEEK_COLOR = '#F4B078';
const EYE_POSITIONS = [69, 131];

interface FaceProps {
  expression: Expression;
  /** Sets the size. The face is centred in it and stays round. */
  style: StyleProp<ViewStyle>;
}

export function Face({ expression, style }: FaceProps): ReactElement {
  const { clock } = useCore();
  const { colors } = useTheme();
  const t = useMessages(faceMessages);
  const areEyesClosed = useClockValue(clock, ANIMATION_FRAME_MS, isBlinking);
  const mouthPath = useClockValue(clock, ANIMATION_FRAME_MS, nowMs =>
    getMouthPath(expression, nowMs)
  );
  const { gazeX = 0, gazeY = 0, browPath, eyePath } = FEATURES[expression];
  const lineProps = {
    stroke: LIGHT_COLORS.text,
    strokeWidth: 7,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <View accessible role="img" aria-label={t(expression)} style={style}>
      <Svg viewBox="0 0 200 200" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {expression === 'listening' && (
          <Circle cx={100} cy={100} r={97} fill="none" stroke={colors.primary} strokeWidth={5} />
        )}
        <Circle cx={100} cy={100} r={90} fill={SKIN_COLOR} />
        <Circle cx={51} cy={119} r={13} fill={CHEEK_COLOR} />
        <Circle cx={149} cy={119} r={13} fill={CHEEK_COLOR} />
        {eyePath ? (
          <Path d={eyePath} fill="none" {...lineProps} />
        ) : (
          EYE_POSITIONS.map(eyeX => (
            <G key={eyeX}>
              <Ellipse
                cx={eyeX + gazeX}
                cy={88 + gazeY}
                rx={9}
                ry={areEyesClosed ? 2 : 13}
                fill={LIGHT_COLORS.text}
              />
              {!areEyesClosed && (
                <Circle cx={eyeX + gazeX + 3} cy={83 + gazeY} r={3} fill={LIGHT_COLORS.surface} />
              )}
            </G>
          ))
        )}
        {browPath && <Path d={browPath} fill="none" {...lineProps} strokeWidth={5} />}
        <Path
          d={mouthPath}
          fill={mouthPath.endsWith('Z') ? LIGHT_COLORS.text : 'none'}
          {...lineProps}
        />
      </Svg>
    </View>
  );
}
