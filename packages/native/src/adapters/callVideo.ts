import { createElement, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RTCView } from 'react-native-webrtc';

import type { CallVideoProps } from '../callVideo';

export function CallVideo({ streamUrl, isSelfView = false }: CallVideoProps): ReactElement {
  return createElement(RTCView, {
    streamURL: streamUrl,
    mirror: isSelfView,
    objectFit: isSelfView ? 'cover' : 'contain',
    zOrder: isSelfView ? 1 : 0,
    style: StyleSheet.absoluteFill,
  });
}
