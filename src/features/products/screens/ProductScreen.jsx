import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { ROUTES } from '../../../components/routes';
import { StackPage } from '../../../components/StackPage';
import { Button, IconAction, Stack, Typography } from '../../../design-system';
import { WEEKS } from '../../../domain/product';
import { useLocale } from '../../../i18n';
import { selectProduct } from '../../../stores/products';
import { Description } from '../components/Description';
import { ProgrammeProgress } from '../components/ProgrammeProgress';
import { WeekCard } from '../components/WeekCard';
import { useStudiedProduct } from '../hooks';
import { WEEK_TASKS } from '../weekTasks';

/** Longer names are set smaller, so that the weeks stay in view. */
const MAX_LARGE_NAME_LENGTH = 30;

export function ProductScreen({ navigation, route }) {
  const { productId } = route.params;
  const { t, formatDate } = useLocale('products');
  const product = useStudiedProduct(productId);
  const isDeleted = useSelector(state => !selectProduct(state, productId));

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );

  const currentTask = WEEK_TASKS[product.currentWeek];
  return (
    <StackPage
      title={t('detailTitle')}
      subtitle={t('startedOn', { date: formatDate(product.startedAt) })}
      headerAction={
        <IconAction
          icon="edit"
          label={t('editor.editTitle')}
          onPress={() => navigation.navigate(ROUTES.productEditor, { productId })}
        />
      }
      footer={
        currentTask && (
          <Button
            icon={currentTask.icon}
            label={t(`week.${product.currentWeek}.action`)}
            onPress={() => navigation.navigate(currentTask.route, { productId })}
          />
        )
      }
    >
      <Stack>
        <Typography
          variant={product.name.length > MAX_LARGE_NAME_LENGTH ? 'subheading' : 'title'}
          role="heading"
          aria-level={2}
        >
          {product.name}
        </Typography>
        <ProgrammeProgress product={product} />
      </Stack>
      <Stack>
        {WEEKS.map(week => (
          <WeekCard key={week} product={product} week={week} />
        ))}
      </Stack>
      <Description product={product} />
    </StackPage>
  );
}
