import { StyleSheet } from 'react-native';
import { Typography } from '../../../design-system';
import { toMinutes } from '../../../domain/studyTime';
import { useElapsedSeconds } from '../timerHooks';

/** Formats as 'MM:SS', or as 'H:MM:SS' from one hour. */
function formatClock(totalSeconds) {
  const totalMinutes = toMinutes(totalSeconds);
  const hours = Math.floor(totalMinutes / 60);
  const clock = [totalMinutes, totalSeconds]
    .map(value => String(value % 60).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${clock}` : clock;
}

/** The time on `timer`. Other props go to Typography. */
export function ElapsedTime({ timer, ...props }) {
  const seconds = useElapsedSeconds(timer);
  return (
    <Typography role="timer" style={styles.digits} {...props}>
      {formatClock(seconds)}
    </Typography>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
