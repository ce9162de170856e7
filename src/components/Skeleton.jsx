import {useEffect} from 'react';
import Animated, {useAnimatedStyle, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';

import {radii, useTheme} from '../theme';
import {RowGroup} from './Card';
import {Stack} from './Layout';
import {RowFrame} from './ListRow';

const PULSE_DURATION_MS = 800;

/** A pulsing block that stands in for content while it loads. */
export function Skeleton({height, width, flex, radius = radii.card}) {
  const {colors} = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      style={[{height, width, flex, borderRadius: radius, backgroundColor: colors.border}, pulseStyle]}
    />
  );
}

/** Groups skeletons, and tells screen readers that the content is loading. */
export function LoadingView({children}) {
  return (
    <Stack gap="md" accessible role="progressbar" aria-label="Loading">
      {children}
    </Stack>
  );
}

export function ListSkeleton({rowCount = 6}) {
  return (
    <LoadingView>
      <RowGroup>
        {Array.from({length: rowCount}, (_, index) => (
          <RowFrame key={index}>
            <Skeleton width={40} height={40} radius={radii.field} />
            <Stack flex={1} gap="sm">
              <Skeleton width="55%" height={12} />
              <Skeleton width="35%" height={10} />
            </Stack>
            <Skeleton width={48} height={12} />
          </RowFrame>
        ))}
      </RowGroup>
    </LoadingView>
  );
}
