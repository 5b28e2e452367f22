import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { CourseSwitch } from '../../../components/CourseSwitch';
import { StackPage } from '../../../components/StackPage';
import { listStepCards } from '../../../content/steps';
import { DeferredContent, spacing, useAnnouncement } from '../../../design-system';
import { useStudyClock } from '../../../hooks/useStudyClock';
import { useLocale } from '../../../i18n';
import { markDrillFinished } from '../../../stores/finishedDrillDates';
import { selectCourse } from '../../../stores/settings';
import { StepControls } from '../components/StepControls';
import { StepPager } from '../components/StepPager';

export function OrderStepsScreen() {
  const { t, language } = useLocale('steps');
  const dispatch = useDispatch();
  const course = useSelector(selectCourse);
  const cards = listStepCards(language, course);
  const [pageIndexByCourse, setPageIndexByCourse] = useState({});
  const pageIndex = pageIndexByCourse[course] ?? 0;
  const { order, title } = cards[pageIndex];
  useStudyClock({ skillId: 'steps', course });
  useAnnouncement(`${t('step', { order })}, ${title}`);

  function showPage(index) {
    setPageIndexByCourse({ ...pageIndexByCourse, [course]: index });
    if (index === cards.length - 1) dispatch(markDrillFinished());
  }

  return (
    <StackPage
      title={t('common:skill.steps')}
      isScrollable={false}
      footer={
        <StepControls pageIndex={pageIndex} pageCount={cards.length} onPageChange={showPage} />
      }
    >
      <View style={styles.courseSwitch}>
        <CourseSwitch />
      </View>
      <DeferredContent key={course}>
        <StepPager cards={cards} pageIndex={pageIndex} onPageChange={showPage} />
      </DeferredContent>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  courseSwitch: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
