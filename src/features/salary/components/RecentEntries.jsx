import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../../components/routes';
import { MenuCard, Section } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { selectPayEntries } from '../../../stores/salaryMonths';
import { AddBonusItem } from './AddBonusItem';
import { PayEntryItem } from './PayEntryItem';

const MAX_ENTRY_COUNT = 6;

export const RecentEntries = memo(() => {
  const { t } = useLocale('salary');
  const navigation = useNavigation();
  const entries = useSelector(selectPayEntries);
  return (
    <Section
      title={t('history.title')}
      linkLabel={entries.length > MAX_ENTRY_COUNT ? t('history.seeAll') : undefined}
      onLinkPress={() => navigation.navigate(ROUTES.salaryHistory)}
    >
      <MenuCard>
        {entries.slice(0, MAX_ENTRY_COUNT).map(entry => (
          <PayEntryItem key={entry.id} entry={entry} />
        ))}
        <AddBonusItem />
      </MenuCard>
    </Section>
  );
});
