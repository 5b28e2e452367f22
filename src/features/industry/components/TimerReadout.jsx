import { Row, Stack, StatusTag } from '../../../design-system';
import { isRunning } from '../../../domain/bookTimer';
import { useLocale } from '../../../i18n';
import { useBookTimer } from '../timerHooks';
import { ElapsedTime } from './ElapsedTime';

/** The time and whether it is running: large and centred or, with `isCompact`, on one line. */
export function TimerReadout({ bookId, isCompact = false }) {
  const { t } = useLocale('industry');
  const timer = useBookTimer(bookId);
  const color = isRunning(timer) ? 'accent' : 'muted';
  const status = isRunning(timer) ? (
    <StatusTag icon="timer" label={t('timer.running')} />
  ) : (
    <StatusTag icon="pause" label={t('timer.paused')} tone="neutral" />
  );

  if (isCompact) {
    return (
      <Row justify="space-between" wrap>
        <ElapsedTime timer={timer} variant="title" color={color} />
        {status}
      </Row>
    );
  }
  return (
    <Stack gap="sm" align="center">
      <ElapsedTime timer={timer} variant="hero" color={color} />
      {status}
    </Stack>
  );
}
