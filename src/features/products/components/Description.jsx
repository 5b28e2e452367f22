import { Section, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';

export function Description({ product }) {
  const { t } = useLocale('products');
  if (product.description === '') return null;
  return (
    <Section title={t('description')}>
      <Typography variant="reading" color="muted" selectable>
        {product.description}
      </Typography>
    </Section>
  );
}
