import { useState } from 'react';
import { Callout } from '../../../components/Callout';
import { StackPage } from '../../../components/StackPage';
import { getBook } from '../../../content/industries';
import { useLocale } from '../../../i18n';
import { Primer } from '../components/Primer';
import { ShortenPage } from '../components/ShortenPage';
import { TimerCard } from '../components/TimerCard';
import { TimerControls } from '../components/TimerControls';
import { TimerReadout } from '../components/TimerReadout';
import { useFinishTimer } from '../timerHooks';

export function BookTimerScreen({ route }) {
  const { t, language } = useLocale('industry');
  const book = getBook(language, route.params.bookId);
  const [minutesToShorten, setMinutesToShorten] = useState(null);
  const { requestFinish, saveTime } = useFinishTimer(book.id, setMinutesToShorten);

  if (minutesToShorten !== null) {
    return (
      <ShortenPage
        book={book}
        maxMinutes={minutesToShorten}
        onSave={saveTime}
        onCancel={() => setMinutesToShorten(null)}
      />
    );
  }

  if (book.kind === 'primer') {
    const footer = (
      <>
        <TimerReadout bookId={book.id} isCompact />
        <TimerControls bookId={book.id} onFinish={requestFinish} />
      </>
    );
    return (
      <StackPage title={t('book.kind.primer')} subtitle={book.industry.name} footer={footer}>
        <Primer book={book} />
      </StackPage>
    );
  }

  return (
    <StackPage
      title={t('timer.title')}
      subtitle={book.industry.name}
      footer={<TimerControls bookId={book.id} size="thumb" onFinish={requestFinish} />}
    >
      <TimerCard book={book} />
      <Callout icon="idea" label={t('book.readingGoal')} text={book.readingGoal} />
    </StackPage>
  );
}
