import { useSelector } from 'react-redux';
import { PageList } from '../../../components/PageList';
import { StackPage } from '../../../components/StackPage';
import { Button, EmptyView } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { selectWeeklyReviews } from '../../../stores/weeklyReviews';
import { PastReviewCard } from '../components/PastReviewCard';

const renderReview = ({ item }) => <PastReviewCard review={item} />;

export function PastReviewsScreen({ navigation }) {
  const { t } = useLocale('review');
  const reviews = useSelector(selectWeeklyReviews);
  return (
    <StackPage title={t('past.title')} isScrollable={false}>
      <PageList
        data={reviews}
        renderItem={renderReview}
        ListEmptyComponent={
          <EmptyView icon="review" title={t('past.empty.title')} message={t('past.empty.message')}>
            <Button label={t('past.empty.action')} onPress={() => navigation.goBack()} />
          </EmptyView>
        }
      />
    </StackPage>
  );
}
