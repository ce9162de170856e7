import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {MissedClockOutSheet} from './MissedClockOutSheet';
import {useClock} from './useClock';
import {useClockToggle} from './useClockToggle';
import {
  Button,
  Card,
  ErrorNotice,
  Figure,
  IconTile,
  Notice,
  ProgressBar,
  Row,
  Skeleton,
  Stack,
  StatusBadge,
  Text,
} from '../../../components';
import {useMembership} from '../../../hooks/useWorkspace';
import {countMinutes, formatMinutes, formatRecentInstant} from '../../../utils/dates';
import {formatTimeRange} from '../../../utils/shifts';

function describeClock(
  {openPeriod, isOverdue, isPending, runningMinutes, today, todayMinutes, todayShift},
  company,
) {
  const shift = todayShift ? `Shift ${formatTimeRange(todayShift, company)}` : 'No shift today';
  if (openPeriod === null) {
    const state = isPending || todayMinutes > 0 ? 'Clocked out' : 'Not clocked in';
    return {
      shift,
      state,
      tone: 'neutral',
      figure: todayMinutes > 0 ? `${formatMinutes(todayMinutes)} today` : 'Off the clock',
    };
  }
  const state = `Clocked in ${formatRecentInstant(openPeriod.start, today, company)}`;
  return {shift, state, tone: isOverdue ? 'warning' : 'success', figure: formatMinutes(runningMinutes)};
}

function ClockFace({clock, texts}) {
  const {openPeriod, isOverdue, nowMs, todayShift} = clock;
  return (
    <>
      <Row canWrap gap="sm" justify="space-between">
        <StatusBadge label={texts.state} tone={texts.tone} icon={openPeriod ? 'circle' : 'circle-outline'} />
        <Text variant="caption">{texts.shift}</Text>
      </Row>
      {!isOverdue && <Figure>{texts.figure}</Figure>}
      {openPeriod && todayShift && !isOverdue && (
        <ProgressBar
          progress={Math.min(
            countMinutes(todayShift.start, nowMs) / countMinutes(todayShift.start, todayShift.end),
            1,
          )}
        />
      )}
    </>
  );
}

function CompactClockFace({clock, texts, children}) {
  return (
    <Row gap="md">
      <IconTile icon="clock-outline" tone={clock.openPeriod ? texts.tone : 'primary'} />
      <Stack flex={1}>
        <Text variant="strong">{clock.openPeriod ? texts.figure : texts.state}</Text>
        <Text variant="caption">{clock.openPeriod ? texts.state : texts.shift}</Text>
      </Stack>
      {children}
    </Row>
  );
}

/** The user's clock state and the button that changes it. With `isCompact`, both are in one row. */
export const ClockCard = observer(function ClockCard({isCompact = false}) {
  const {company} = useMembership();
  const {query, clock} = useClock();
  const [missedStart, setMissedStart] = useState(null);
  const {toggleClock, isPending, error} = useClockToggle({query, clock});
  if (clock === null) {
    return query.error ? (
      <Notice
        tone="warning"
        message="Your clock couldn’t be loaded"
        action={{label: 'Retry', onPress: query.refetch}}
      />
    ) : (
      <Skeleton height={isCompact ? 78 : 196} />
    );
  }

  const texts = describeClock(clock, company);
  const button = (
    <Button
      label={clock.openPeriod ? 'Clock Out' : 'Clock In'}
      icon={isCompact ? undefined : 'clock-outline'}
      variant={isCompact || clock.isOverdue ? 'secondary' : 'primary'}
      isSmall={isCompact}
      isLoading={isPending}
      onPress={toggleClock}
    />
  );

  return (
    <Card gap="md">
      {isCompact ? (
        <CompactClockFace clock={clock} texts={texts}>
          {button}
        </CompactClockFace>
      ) : (
        <ClockFace clock={clock} texts={texts} />
      )}
      {clock.isPending && (
        <Row>
          <StatusBadge label="Pending sync" tone="warning" icon="cloud-sync-outline" />
        </Row>
      )}
      <ErrorNotice error={error} onRetry={toggleClock} />
      {clock.isOverdue && (
        <>
          <Notice
            tone="warning"
            message="Did you forget to clock out?"
            detail="Say when you left, and you can clock in again."
          />
          <Button label="Say when I left" onPress={() => setMissedStart(clock.openPeriod.start)} />
        </>
      )}
      {!isCompact && button}
      {missedStart && (
        <MissedClockOutSheet clock={clock} start={missedStart} onClose={() => setMissedStart(null)} />
      )}
    </Card>
  );
});
