import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PageList } from '../../../components/PageList';
import { ROUTES } from '../../../components/routes';
import { StackPage } from '../../../components/StackPage';
import {
  Button,
  EmptyView,
  FloatingButton,
  Icon,
  IconAction,
  InputField,
  SegmentedControl,
  spacing,
  Stack,
} from '../../../design-system';
import { isAnswered } from '../../../domain/replies';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useLocale } from '../../../i18n';
import { selectCourseObjections } from '../../../stores/objections';
import { selectCourse } from '../../../stores/settings';
import { ObjectionCard } from '../components/ObjectionCard';
import { useMatchingObjections } from '../hooks';

const renderObjection = ({ item }) => <ObjectionCard objection={item} />;

export function ObjectionsScreen({ navigation }) {
  const { t } = useLocale('objections');
  const course = useFocusedSelector(selectCourse);
  const objections = useFocusedSelector(selectCourseObjections);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const matchingObjections = useMatchingObjections(objections, query, filter);
  const answeredCount = objections.filter(isAnswered).length;
  const heading = { title: t('common:screen.objections'), subtitle: t(`common:course.${course}`) };
  const addButtonProps = {
    label: t('common:screen.addObjection'),
    onPress: () => navigation.navigate(ROUTES.objectionEditor),
  };

  if (objections.length === 0) {
    return (
      <StackPage {...heading}>
        <EmptyView icon="objection" title={t('empty.title')} message={t('empty.message')}>
          <Button icon="add" {...addButtonProps} />
        </EmptyView>
      </StackPage>
    );
  }

  return (
    <StackPage
      {...heading}
      isScrollable={false}
      floatingButton={<FloatingButton {...addButtonProps} />}
      headerAction={
        answeredCount > 0 && (
          <IconAction
            icon="speaker"
            label={t('situation:readAloud')}
            onPress={() => navigation.navigate(ROUTES.readAloud, { objectionsOnly: true })}
          />
        )
      }
    >
      <Stack gap="sm" style={styles.filters}>
        <InputField
          label={t('search')}
          isLabelHidden
          placeholder={t('search')}
          leading={<Icon name="search" color="faint" />}
          trailing={
            query !== '' && (
              <IconAction
                kind="plain"
                icon="close"
                label={t('clearQuery')}
                onPress={() => setQuery('')}
              />
            )
          }
          value={query}
          onChangeText={setQuery}
          enterKeyHint="search"
        />
        <SegmentedControl
          label={t('filter.label')}
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'all', label: t('filter.all', { count: objections.length }) },
            {
              value: 'unanswered',
              label: t('filter.unanswered', { count: objections.length - answeredCount }),
            },
          ]}
        />
      </Stack>
      <PageList
        hasFloatingButton
        data={matchingObjections}
        renderItem={renderObjection}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyView icon="search" title={t('noMatch.title')} message={t('noMatch.message')} />
        }
      />
    </StackPage>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
