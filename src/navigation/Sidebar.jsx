import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {Pressable} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Logo} from '../assets/Logo';
import {Avatar, CountBadge, Icon, Row, Stack, Text} from '../components';
import {TABS_ROUTE_NAME} from './linking';
import {INNER_ROUTES, TAB_ROUTES} from './routes';
import {usePermittedRoutes} from './usePermittedRoutes';
import {useMembership} from '../hooks/useWorkspace';
import {ROLE_LABELS} from '../screens/common/labels';
import {useAccount} from '../services/api/account';
import {useBadgeCounts} from '../services/api/notifications';
import {createStyles, radii, sizes, spacing} from '../theme';

function getSelectedSection({routes, index}) {
  const innerRoute = INNER_ROUTES.find(({name}) => name === routes[index].name);
  return innerRoute?.section ?? getFocusedRouteNameFromRoute(routes[index]) ?? TAB_ROUTES[0].name;
}

export function Sidebar({state, navigation}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {company, role} = useMembership();
  const {fullName} = useAccount().data;
  const badgeCounts = useBadgeCounts();
  const tabRoutes = usePermittedRoutes(TAB_ROUTES);

  function renderEntry({name, icon, badge}, onPress) {
    const badgeCount = badgeCounts[badge] ?? 0;
    const isSelected = name === getSelectedSection(state);
    const color = isSelected ? 'primary' : 'textMuted';
    return (
      <Pressable
        key={name}
        role="tab"
        aria-label={badgeCount > 0 ? `${name}, ${badgeCount} waiting` : name}
        aria-selected={isSelected}
        onPress={onPress}
        style={({hovered, pressed}) => [
          styles.entry,
          (hovered || pressed) && styles.hoveredEntry,
          isSelected && styles.selectedEntry,
        ]}>
        <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
        <Text variant="strong" color={color}>
          {name}
        </Text>
        <CountBadge count={badgeCount} style={styles.badge} />
      </Pressable>
    );
  }

  return (
    <Stack role="navigation" style={[styles.sidebar, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
      <Row gap="md" style={styles.block}>
        <Logo size={36} />
        <Text variant="heading" style={styles.productName}>
          Shoplark
        </Text>
      </Row>
      <Stack flex={1} gap="xs" role="tablist" aria-orientation="vertical">
        {tabRoutes.map(route =>
          renderEntry(route, () => navigation.popTo(TABS_ROUTE_NAME, {screen: route.name})),
        )}
        <Stack flex={1} />
        {renderEntry({name: 'Settings', icon: 'cog'}, () =>
          navigation.navigate('Settings', undefined, {pop: true}),
        )}
      </Stack>
      <Row gap="md" style={styles.block}>
        <Avatar name={fullName} size={36} />
        <Stack flex={1}>
          <Text variant="strong" numberOfLines={1}>
            {fullName}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {ROLE_LABELS[role]} · {company.name}
          </Text>
        </Stack>
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({colors}) => ({
  sidebar: {
    width: sizes.sidebar,
    paddingHorizontal: 14,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  block: {paddingHorizontal: 10, paddingVertical: 22},
  productName: {fontSize: 20, lineHeight: 26},
  entry: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  badge: {marginLeft: 'auto'},
  hoveredEntry: {backgroundColor: colors.surfaceMuted},
  selectedEntry: {backgroundColor: colors.primaryTint},
}));
