import {useNavigation} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {sizes, useLayout} from '../theme';
import {Button, IconButton} from './Button';
import {Row, Stack} from './Layout';
import {SegmentedControl} from './SegmentedControl';
import {Text} from './Text';

const DESKTOP_SEGMENT_WIDTH = 110;

/** An action in a header. The desktop has room for its `label`, and for a `variant` other than 'secondary'. */
export function HeaderButton({variant = 'secondary', ...buttonProps}) {
  const {isDesktop} = useLayout();
  return isDesktop ? <Button isSmall variant={variant} {...buttonProps} /> : <IconButton {...buttonProps} />;
}

/** The header of an inner screen: Back, the title under any `eyebrow`, and `children` at the end. */
export function ScreenHeader({title, eyebrow, onBack, children}) {
  const navigation = useNavigation();
  const {isCompact, isDesktop} = useLayout();
  return (
    <Row gap="md">
      <IconButton icon="arrow-left" label="Back" onPress={onBack ?? (() => navigation.goBack())} />
      <Stack flex={1} align="flex-start" justify="center" style={styles.innerTitles}>
        {eyebrow}
        <Text
          variant={isDesktop ? 'title' : 'heading'}
          role="heading"
          numberOfLines={isCompact ? 2 : 1}
          style={styles.title}>
          {title}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

/**
 * The header of a tab: `eyebrow` over a large title, `children` as actions, and SegmentedControl props.
 * With `isBesidePanel`, they share one row only in a wide window.
 */
export function TabHeader({eyebrow, title, segments, isBesidePanel = false, children}) {
  const {isDesktop, isWide} = useLayout();
  const {fontScale} = useWindowDimensions();
  const isOneRow = isBesidePanel ? isWide : isDesktop;
  return (
    <>
      <Row gap={isDesktop ? 'md' : 'sm'} canWrap={isOneRow}>
        <Stack flex={1} align="flex-start" style={styles.titles}>
          {eyebrow}
          <Text variant="title" role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        </Stack>
        {segments && isOneRow && (
          <View style={{width: segments.options.length * DESKTOP_SEGMENT_WIDTH * fontScale}}>
            <SegmentedControl {...segments} />
          </View>
        )}
        {children}
      </Row>
      {segments && !isOneRow && <SegmentedControl {...segments} />}
    </>
  );
}

const styles = StyleSheet.create({
  titles: {minWidth: 120},
  innerTitles: {minHeight: sizes.touchTarget},
  // A ScopePicker's touch target reaches down over the title.
  title: {maxWidth: '100%', pointerEvents: 'none'},
});
