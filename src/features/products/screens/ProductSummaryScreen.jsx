import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { BulletList } from '../../../components/BulletList';
import { EditorPage } from '../../../components/EditorPage';
import { Card, Section } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { saveSummary } from '../../../stores/products';
import { Description } from '../components/Description';
import { SummaryField } from '../components/SummaryField';
import { useStudiedProduct } from '../hooks';
import { summarySchema } from '../schema';

const TIP_NAMES = ['audience', 'change', 'proof'];

export function ProductSummaryScreen({ route }) {
  const { t } = useLocale('products');
  const product = useStudiedProduct(route.params.productId);
  const form = useForm({
    resolver: yupResolver(summarySchema),
    defaultValues: { summary: product.week1Summary ?? '' },
  });
  return (
    <EditorPage
      title={t('week.1.title')}
      subtitle={product.name}
      form={form}
      createSaveAction={({ summary }) => saveSummary(product.id, summary)}
    >
      <SummaryField form={form} />
      <Section title={t('summary.tipsTitle')}>
        <Card>
          <BulletList icon="check" items={TIP_NAMES.map(name => t(`summary.tip.${name}`))} />
        </Card>
      </Section>
      <Description product={product} />
    </EditorPage>
  );
}
