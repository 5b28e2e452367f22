import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Card,
  Icon,
  ItemText,
  sizes,
  spacing,
  Touchable,
  Typography,
} from '../../../design-system';
import { useDialog } from '../../../hooks/useDialog';
import { useLocale } from '../../../i18n';
import { LAYER_LINKS } from '../layerLinks';
import { LayerShape } from './LayerShape';

/** The layers as a stack, with the first at the bottom. Each opens its drill. */
export function LayerDiagram({ layers }) {
  const { t } = useLocale('mindset');
  const navigation = useNavigation();
  const { choose } = useDialog();

  async function openDrill(layer) {
    const actions = LAYER_LINKS[layer.id].map(({ route, icon, labelKey }) => ({
      value: route,
      label: t(labelKey),
      kind: 'soft',
      icon,
    }));
    const route =
      actions.length === 1
        ? actions[0].value
        : await choose({ title: layer.name, message: t('chooseDrill'), actions });
    if (route) navigation.navigate(route);
  }

  const rows = layers.map((layer, index) => (
    <Touchable
      key={layer.id}
      aria-label={layer.name}
      accessibilityHint={layer.summary}
      onPress={() => openDrill(layer)}
      style={[styles.row, { zIndex: index }]}
    >
      <LayerShape index={index} />
      <ItemText title={layer.name} subtitle={layer.summary} />
      <Icon name="next" color="faint" />
    </Touchable>
  ));

  return (
    <Card gap="xxs">
      {rows.reverse()}
      <Typography variant="caption" color="faint" align="center" style={styles.hint}>
        {t('diagramHint')}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.floatingButton,
    paddingVertical: spacing.xs,
  },
  hint: { paddingTop: spacing.lg },
});
