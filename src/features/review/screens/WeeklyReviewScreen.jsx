import { useMemo } from 'react';
import { EditorPage } from '../../../components/EditorPage';
import { FormTextField } from '../../../components/FormTextField';
import { ROUTES } from '../../../components/routes';
import { Section } from '../../../design-system';
import { listReviewDates } from '../../../domain/weeklyReview';
import { useLocale } from '../../../i18n';
import { saveWeeklyReview } from '../../../stores/weeklyReviews';
import { DrillMinutesCard } from '../components/DrillMinutesCard';
import { GoalsDueSoon } from '../components/GoalsDueSoon';
import { PreviousNoteCard } from '../components/PreviousNoteCard';
import { WeekRecall } from '../components/WeekRecall';
import { useReviewForm, useScrollToEndOnKeyboard } from '../hooks';

export function WeeklyReviewScreen({ navigation }) {
  const { t, formatDate } = useLocale('review');
  const { form, reviewDate } = useReviewForm();
  const scrollRef = useScrollToEndOnKeyboard();
  const dates = useMemo(() => listReviewDates(reviewDate), [reviewDate]);

  return (
    <EditorPage
      title={t('title')}
      subtitle={t('dateRange', {
        start: formatDate(dates[0], 'day'),
        end: formatDate(reviewDate, 'day'),
      })}
      scrollRef={scrollRef}
      form={form}
      createSaveAction={({ note }) => saveWeeklyReview({ reviewDate, note })}
    >
      <DrillMinutesCard dates={dates} />
      <WeekRecall dates={dates} />
      <GoalsDueSoon today={reviewDate} />
      <Section
        title={t('reflection.label')}
        linkLabel={t('past.title')}
        onLinkPress={() => navigation.navigate(ROUTES.pastReviews)}
      >
        <PreviousNoteCard reviewDate={reviewDate} />
        <FormTextField
          form={form}
          name="note"
          label={t('reflection.label')}
          isLabelHidden
          placeholder={t('reflection.placeholder')}
          multiline
        />
      </Section>
    </EditorPage>
  );
}
