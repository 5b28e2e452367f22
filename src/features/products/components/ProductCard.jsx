import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ROUTES } from '../../../components/routes';
import { Card, Icon, Row, Stack, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { ProgrammeProgress } from './ProgrammeProgress';

export const ProductCard = memo(function ProductCardContent({ product }) {
  const { t } = useLocale('products');
  const navigation = useNavigation();
  return (
    <Card
      testID="product-card"
      aria-label={product.name}
      accessibilityHint={t(`stage.${product.currentWeek}`)}
      onPress={() => navigation.navigate(ROUTES.product, { productId: product.id })}
    >
      <Row>
        <Stack gap="xs" fill>
          <Typography variant="subheading" numberOfLines={2}>
            {product.name}
          </Typography>
          {product.description !== '' && (
            <Typography color="muted" numberOfLines={2}>
              {product.description}
            </Typography>
          )}
        </Stack>
        <Icon name="next" color="faint" />
      </Row>
      <ProgrammeProgress product={product} />
    </Card>
  );
});
