import {useId} from 'react';
import Svg, {Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';

import {useTheme} from '../theme';

const HANDLE_PATH = 'M24.5 21v-2.5a7.5 7.5 0 0 1 15 0V21';
const BAG_PATH =
  'M18.5 20h27a3.5 3.5 0 0 1 3.5 3.2l2 23.4a5 5 0 0 1-5 5.4H18a5 5 0 0 1-5-5.4l2-23.4a3.5 3.5 0 0 1 3.5-3.2z';
const WING_PATH = 'M14 14c11 1 18.5 6.5 21.5 16.5L26 38c-8-5-12-13-12-24z';
const BODY_PATH =
  'M9 40.5c11 0 18.5-4.5 23-13.5 2.2-4.6 5.3-7 9.5-7 3.4 0 6 1.7 7.4 4.6L56 27l-6.3 3.2C49 42.5 41 50 29.5 50 20.5 50 13.5 46.5 9 40.5zM42.5 25a2 2 0 1 0 0 4 2 2 0 0 0 0-4z';

/** The Shoplark mark: a lark on a shopping bag. web/public/icon.svg is the same drawing. */
export function Logo({size}) {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.gradientStart} />
          <Stop offset="1" stopColor={colors.gradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width="64" height="64" rx="17" fill={`url(#${gradientId})`} />
      <Path d={HANDLE_PATH} fill="none" stroke={colors.onFill} strokeWidth="3.2" />
      <Path d={BAG_PATH} fill={colors.onFill} />
      <G fill={colors.primaryFill} transform="translate(12.5 16.8) scale(0.6)">
        <Path d={WING_PATH} opacity="0.5" />
        <Path d={BODY_PATH} fillRule="evenodd" />
      </G>
    </Svg>
  );
}
