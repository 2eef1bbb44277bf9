import {useId, type ReactElement} from 'react';
import Svg, {Circle, Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';

const LANTERN_COLOR = '#FBBC04';
const WHITE = '#FFFFFF';

/** Draws src/assets/logo.svg. */
export function Logo({size}: {size: number}): ReactElement {
  const gradientId = useId();
  const outline = {strokeWidth: 2, strokeLinejoin: 'round'} as const;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor="#2F86F6" />
          <Stop offset="1" stopColor="#0F4AA6" />
        </LinearGradient>
      </Defs>
      <Path
        d="M48 5 83 17v27c0 23-14 39-35 47C27 83 13 67 13 44V17z"
        fill={`url(#${gradientId})`}
      />
      <Circle cx="48" cy="49" r="22" fill={WHITE} opacity={0.13} />
      <Path d="M48 19v8" stroke={WHITE} strokeWidth={3.5} strokeLinecap="round" />
      <Path d="M33 37l11-10h8l11 10z" fill={WHITE} stroke={WHITE} {...outline} />
      <Path d="M36 41h24l-4 22H40z" fill={LANTERN_COLOR} stroke={LANTERN_COLOR} {...outline} />
      <Path d="M48 45c3 4 4.5 6 4.5 8.5a4.5 4.5 0 0 1-9 0c0-2.5 1.5-4.5 4.5-8.5z" fill={WHITE} />
      <Rect x="39" y="66.5" width="18" height="4" rx="2" fill={WHITE} />
    </Svg>
  );
}
