import {NOTIFICATION_KINDS} from './notificationKinds';
import {
  CardList,
  EmptyView,
  ErrorNotice,
  Icon,
  QueryFallback,
  Screen,
  ScreenHeader,
  StatusBadge,
  TextButton,
} from '../../components';
import {useFormatters, useToday} from '../../hooks/useFormatters';
import {useMembership} from '../../hooks/useWorkspace';
import {useBadgeCounts, useMarkNotificationsRead, useNotifications} from '../../services/api/notifications';
import {formatRelativeDay, getLocalDate} from '../../utils/dates';
import {ConnectionBanner} from '../common/ConnectionBanner';
import {EventRow} from '../common/EventRow';

export function NotificationsScreen({navigation}) {
  const {company} = useMembership();
  const {formatInstant} = useFormatters();
  const today = useToday();
  const query = useNotifications();
  const markRead = useMarkNotificationsRead();
  const {unreadNotificationCount} = useBadgeCounts();
  // A newer server can send kinds that this version of the app does not know.
  const notifications = query.data?.filter(({kind}) => kind in NOTIFICATION_KINDS) ?? [];

  function openNotification({id, kind, subjectId, readAt}) {
    if (readAt === null) {
      markRead.mutate({notificationId: id});
    }
    const [routeName, params] = NOTIFICATION_KINDS[kind].getTarget(subjectId);
    // The user's role may no longer include that screen.
    if (navigation.getState().routeNames.includes(routeName)) {
      navigation.navigate(routeName, params);
    }
  }

  function renderRow({kind, actorName, createdAt, readAt}, onPress) {
    const {text, icon, tone} = NOTIFICATION_KINDS[kind];
    return (
      <EventRow
        icon={icon}
        tone={tone}
        sentence={text.replace('{actor}', () => actorName ?? 'Someone')}
        time={formatInstant(createdAt, 'time')}
        trailing={
          readAt === null ? (
            <StatusBadge label="New" tone="primary" />
          ) : (
            <Icon name="chevron-right" color="textMuted" />
          )
        }
        onPress={onPress}
      />
    );
  }

  const header = (
    <>
      <ScreenHeader title="Notifications">
        {unreadNotificationCount > 0 && (
          <TextButton label="Mark all read" onPress={() => markRead.mutate({})} />
        )}
      </ScreenHeader>
      <ConnectionBanner />
      <ErrorNotice error={markRead.error} />
    </>
  );
  const emptyView = (
    <EmptyView
      icon="bell-outline"
      sideIcons={['account-check-outline', 'cash']}
      title="You’re all caught up"
      message="News about your job and your team shows up here."
    />
  );

  return (
    <Screen isNarrow hasOwnList header={header}>
      <CardList
        items={notifications}
        renderRow={renderRow}
        getSectionTitle={({createdAt}) => formatRelativeDay(getLocalDate(createdAt, company), today)}
        onPressItem={openNotification}
        emptyView={query.data ? emptyView : <QueryFallback query={query} />}
        onRefresh={query.refetch}
        pagedQuery={query}
      />
    </Screen>
  );
}
