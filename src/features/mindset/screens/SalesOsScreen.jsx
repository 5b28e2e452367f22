import { ArticleSection } from '../../../components/ArticleSection';
import { StackPage } from '../../../components/StackPage';
import { getTheoryPages } from '../../../content/theory';
import { Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { LayerDiagram } from '../components/LayerDiagram';
import { LayerSection } from '../components/LayerSection';

export function SalesOsScreen() {
  const { t, language } = useLocale('mindset');
  const { lead, layers, closing } = getTheoryPages(language).salesOs;
  return (
    <StackPage title={t('common:screen.salesOs')}>
      <LayerDiagram layers={layers} />
      <Typography variant="spoken">{lead}</Typography>
      {layers.map((layer, index) => (
        <LayerSection key={layer.id} layer={layer} level={index + 1} />
      ))}
      <ArticleSection heading={t('whereToStart')} paragraphs={[closing]} />
    </StackPage>
  );
}
