import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../../components/routes';
import { Button, Row } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { selectTimedBookId } from '../../../stores/bookTimer';
import { useStartTimer } from '../timerHooks';

export function BookActions({ bookId }) {
  const { t } = useLocale('industry');
  const navigation = useNavigation();
  const isTimed = useSelector(state => selectTimedBookId(state) === bookId);
  const startTimer = useStartTimer(bookId);
  return (
    <Row align="stretch">
      <Button
        fill
        kind="soft"
        label={t('quiz.title')}
        onPress={() => navigation.navigate(ROUTES.quiz, { bookId })}
      />
      {isTimed ? (
        <Button
          fill
          label={t('timer.open')}
          onPress={() => navigation.navigate(ROUTES.bookTimer, { bookId })}
        />
      ) : (
        <Button fill icon="timer" label={t('common:action.start')} onPress={startTimer} />
      )}
    </Row>
  );
}
