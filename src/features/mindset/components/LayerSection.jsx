import { useNavigation } from '@react-navigation/native';
import { ArticleSection } from '../../../components/ArticleSection';
import { Callout } from '../../../components/Callout';
import { MenuCard, MenuItem } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { LAYER_LINKS } from '../layerLinks';

export function LayerSection({ layer, level }) {
  const { t } = useLocale('mindset');
  const navigation = useNavigation();
  return (
    <ArticleSection
      heading={t('layerHeading', { level, name: layer.name })}
      paragraphs={[layer.body]}
    >
      <Callout icon="search" label={t('symptom')} text={layer.symptom} />
      <MenuCard>
        {LAYER_LINKS[layer.id].map(({ route, icon, labelKey }) => (
          <MenuItem
            key={route}
            icon={icon}
            title={t(labelKey)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </MenuCard>
    </ArticleSection>
  );
}
