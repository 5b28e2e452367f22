import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { StackPage } from '../../../components/StackPage';
import { Button, Row } from '../../../design-system';
import { isPassingScore } from '../../../domain/product';
import { scoreRecital } from '../../../domain/recite';
import { useServices } from '../../../hooks/useServices';
import { useLocale } from '../../../i18n';
import { recordReciteScore } from '../../../stores/products';
import { RecitalFormPage } from '../components/RecitalFormPage';
import { ReciteResult } from '../components/ReciteResult';
import { useStudiedProduct } from '../hooks';

export function ProductReciteScreen({ navigation, route }) {
  const { t } = useLocale('products');
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const product = useStudiedProduct(route.params.productId);
  const [result, setResult] = useState(null);
  const heading = { title: t('week.3.title'), subtitle: product.name };

  function checkRecital(recital) {
    const newResult = scoreRecital(product.week1Summary, recital);
    dispatch(recordReciteScore(product.id, newResult.score));
    setResult(newResult);
    haptics.trigger(isPassingScore(newResult.score) ? 'success' : 'selection');
  }

  if (!result) return <RecitalFormPage {...heading} onSubmit={checkRecital} />;

  const hasPassed = isPassingScore(result.score);
  const footer = (
    <Row align="stretch">
      <Button
        fill
        kind={hasPassed ? 'soft' : 'primary'}
        icon="retry"
        label={t('recite.again')}
        onPress={() => setResult(null)}
      />
      <Button
        fill
        kind={hasPassed ? 'primary' : 'soft'}
        label={t('common:action.done')}
        onPress={() => navigation.goBack()}
      />
    </Row>
  );
  return (
    <StackPage {...heading} footer={footer}>
      <ReciteResult result={result} bestScore={product.week3BestScore} />
    </StackPage>
  );
}
