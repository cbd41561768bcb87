export type Expression = 'idle' | 'listening' | 'thinking' | 'speaking' | 'happy' | 'concerned';

export const ANIMATION_FRAME_MS = 200;
const BLINK_PERIOD_MS = 5000;

/** SVG geometry in a 200 by 200 view box. A closed mouth path is filled. */
interface FacialFeatures {
  /** The animation frames of the mouth. */
  mouthPaths: string[];
  /** Replaces the round eyes. */
  eyePath?: string;
  browPath?: string;
  gazeX?: number;
  gazeY?: number;
}

export const FEATURES: Record<Expression, FacialFeatures> = {
  idle: { mouthPaths: ['M75 127 Q100 150 125 127'] },
  listening: {
    mouthPaths: ['M79 129 Q100 148 121 129'],
    browPath: 'M58 63 Q69 56 80 62 M120 62 Q131 56 142 63',
  },
  thinking: {
    mouthPaths: ['M87 137 Q102 139 117 132'],
    browPath: 'M61 62 L83 62 M123 56 Q135 49 146 58',
    gazeX: 5,
    gazeY: -5,
  },
  speaking: {
    mouthPaths: [
      'M80 128 Q100 132 120 128 Q100 158 80 128 Z',
      'M84 131 Q100 133 116 131 Q100 144 84 131 Z',
      'M86 128 Q100 126 114 128 Q100 168 86 128 Z',
    ],
  },
  happy: {
    mouthPaths: ['M73 123 L127 123 Q122 152 100 152 Q78 152 73 123 Z'],
    eyePath: 'M57 92 Q69 74 81 92 M119 92 Q131 74 143 92',
  },
  concerned: {
    mouthPaths: ['M82 141 Q100 129 118 141'],
    browPath: 'M56 68 L79 60 M121 60 L144 68',
  },
};

export function isBlinking(nowMs: number): boolean {
  return nowMs % BLINK_PERIOD_MS >= BLINK_PERIOD_MS - ANIMATION_FRAME_MS;
}

export function getMouthPath(expression: Expression, nowMs: number): string {
  const { mouthPaths } = FEATURES[expression];
  return mouthPaths[Math.floor(nowMs / ANIMATION_FRAME_MS) % mouthPaths.length]!;
}
