import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

/** Pathloom's own mark: a thread that weaves up to a goal. */
export function PlatformMark({ size, color }: { size: number; color: string }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M9 39h22a7.5 7.5 0 0 0 0-15H17a7.5 7.5 0 0 1 0-15h9"
        fill="none"
        stroke={color}
        strokeWidth={5.5}
        strokeLinecap="round"
      />
      <Circle cx={37} cy={9} r={5} fill={color} />
    </Svg>
  );
}
