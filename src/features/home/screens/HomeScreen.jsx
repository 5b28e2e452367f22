import { CourseSwitch } from '../../../components/CourseSwitch';
import { ROUTES } from '../../../components/routes';
import { TabPage } from '../../../components/TabPage';
import { FloatingButton, MenuCard, MenuItem } from '../../../design-system';
import { useToday } from '../../../hooks/useToday';
import { useLocale } from '../../../i18n';
import { ActiveGoals } from '../components/ActiveGoals';
import { ClosedGoals } from '../components/ClosedGoals';
import { StudyTime } from '../components/StudyTime';
import { TodayCard } from '../components/TodayCard';
import { WeeklyReviewCard } from '../components/WeeklyReviewCard';
import { useDayPeriod } from '../hooks';

export function HomeScreen({ navigation }) {
  const { t, formatDate } = useLocale('home');
  const today = useToday();
  const dayPeriod = useDayPeriod();
  return (
    <TabPage
      caption={formatDate(today, 'dayWithWeekday')}
      title={t(`greeting.${dayPeriod}`)}
      floatingButton={
        <FloatingButton
          label={t('goals:add')}
          onPress={() => navigation.navigate(ROUTES.goalEditor)}
        />
      }
      initialContent={
        <>
          <CourseSwitch />
          <TodayCard today={today} />
          <MenuCard>
            <MenuItem
              icon="objection"
              title={t('common:screen.addObjection')}
              subtitle={t('addObjectionHint')}
              onPress={() => navigation.navigate(ROUTES.objectionEditor)}
            />
          </MenuCard>
          <StudyTime today={today} />
        </>
      }
    >
      <ActiveGoals today={today} />
      <ClosedGoals today={today} />
      <WeeklyReviewCard today={today} />
    </TabPage>
  );
}
