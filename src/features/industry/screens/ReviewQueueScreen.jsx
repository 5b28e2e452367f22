import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { PageList } from '../../../components/PageList';
import { ROUTES } from '../../../components/routes';
import { StackPage } from '../../../components/StackPage';
import { listIndustries, listQuizItems } from '../../../content/industries';
import { Button, EmptyView, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { selectQueuedItemIds } from '../../../stores/quizResults';
import { QueuedItemCard } from '../components/QueuedItemCard';

const renderItem = ({ item }) => <QueuedItemCard item={item} />;

function listItemsWithIndustry(language, itemIds) {
  return listIndustries(language).flatMap(industry =>
    listQuizItems(industry)
      .filter(item => itemIds.includes(item.id))
      .map(item => ({ ...item, industry })),
  );
}

export function ReviewQueueScreen({ navigation }) {
  const { t, language } = useLocale('industry');
  const itemIds = useSelector(selectQueuedItemIds);
  const items = useMemo(() => listItemsWithIndustry(language, itemIds), [language, itemIds]);
  const title = t('common:screen.reviewQueue');

  if (items.length === 0) {
    return (
      <StackPage title={title}>
        <EmptyView
          icon="success"
          tone="success"
          title={t('queue.none')}
          message={t('queue.emptyMessage')}
        >
          <Button
            icon="industry"
            label={t('queue.chooseReading')}
            onPress={() => navigation.popTo(ROUTES.industries)}
          />
        </EmptyView>
      </StackPage>
    );
  }

  return (
    <StackPage
      title={title}
      subtitle={t('queue.count', { count: items.length })}
      isScrollable={false}
    >
      <PageList
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={<Typography color="muted">{t('queue.introduction')}</Typography>}
      />
    </StackPage>
  );
}
