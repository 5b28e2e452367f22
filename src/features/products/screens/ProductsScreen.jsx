import { PageList } from '../../../components/PageList';
import { ROUTES } from '../../../components/routes';
import { StackPage } from '../../../components/StackPage';
import { Button, EmptyView, FloatingButton, Typography } from '../../../design-system';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useLocale } from '../../../i18n';
import { selectOrderedProducts } from '../../../stores/products';
import { ProductCard } from '../components/ProductCard';

const renderProduct = ({ item }) => <ProductCard product={item} />;

export function ProductsScreen({ navigation }) {
  const { t } = useLocale('products');
  const products = useFocusedSelector(selectOrderedProducts);
  const heading = { title: t('common:skill.product'), subtitle: t('title') };
  const openEditor = () => navigation.navigate(ROUTES.productEditor);

  if (products.length === 0) {
    return (
      <StackPage {...heading}>
        <EmptyView icon="product" title={t('emptyTitle')} message={t('introduction')}>
          <Button icon="add" label={t('add')} onPress={openEditor} />
        </EmptyView>
      </StackPage>
    );
  }

  return (
    <StackPage
      {...heading}
      isScrollable={false}
      floatingButton={<FloatingButton label={t('add')} onPress={openEditor} />}
    >
      <PageList
        hasFloatingButton
        data={products}
        renderItem={renderProduct}
        ListHeaderComponent={<Typography color="muted">{t('introduction')}</Typography>}
      />
    </StackPage>
  );
}
