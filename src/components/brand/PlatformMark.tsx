import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

/** Pathloom's own mark: a thread woven into a P. */
export function PlatformMark({ size, color }: { size: number; color: string }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M18 43V17a12 12 0 1 1 12 12h-4M10 29H6M30 17h0.01"
        fill="none"
        stroke={color}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
