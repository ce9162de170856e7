import {View} from 'react-native';

import {CountBadge, Icon, Text, Touchable} from '../components';
import {useBadgeCounts} from '../services/api/notifications';
import {createStyles, radii, spacing} from '../theme';
import {TAB_ROUTES} from './routes';

export function TabBar({state, navigation, insets}) {
  const styles = useStyles();
  const badgeCounts = useBadgeCounts();
  const safeArea = {paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right};

  function selectTab(route) {
    navigation.emit({type: 'tabPress', target: route.key});
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, safeArea]}>
      {state.routes.map((route, index) => {
        const {icon, badge} = TAB_ROUTES.find(({name}) => name === route.name);
        const badgeCount = badgeCounts[badge] ?? 0;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={badgeCount > 0 ? `${route.name}, ${badgeCount} waiting` : route.name}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}>
            <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <CountBadge count={badgeCount} size={18} style={styles.badge} />
            </View>
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.1}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    outlineOffset: -2,
  },
  iconFrame: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    // Android loses the radius of a view that gets its first background later.
    backgroundColor: colors.surface,
  },
  badge: {position: 'absolute', top: -4, left: 34},
  selectedIconFrame: {backgroundColor: colors.primaryTint},
}));
