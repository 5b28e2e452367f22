import { useDispatch } from 'react-redux';
import { Button, Row } from '../../../design-system';
import { isRunning } from '../../../domain/bookTimer';
import { useLocale } from '../../../i18n';
import { pauseBookTimer } from '../../../stores/bookTimer';
import { useBookTimer, useStartTimer } from '../timerHooks';

export function TimerControls({ bookId, size, onFinish }) {
  const { t } = useLocale('industry');
  const dispatch = useDispatch();
  const timer = useBookTimer(bookId);
  const startTimer = useStartTimer(bookId);
  const toggleProps = isRunning(timer)
    ? { icon: 'pause', label: t('timer.pause'), onPress: () => dispatch(pauseBookTimer()) }
    : { icon: 'play', label: t('common:action.start'), onPress: startTimer };
  return (
    <Row align="stretch">
      <Button fill kind="soft" size={size} {...toggleProps} />
      <Button fill size={size} icon="check" label={t('timer.finish')} onPress={onFinish} />
    </Row>
  );
}
