import { IconAction } from '../../../design-system';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n';

export function HideAmountsSwitch() {
  const { t } = useLocale('salary');
  const [isHidden, setIsHidden] = useSetting('hideAmounts');
  return (
    <IconAction
      role="switch"
      aria-checked={isHidden}
      icon="hide"
      kind={isHidden ? 'soft' : 'outline'}
      label={t('hidden.switch')}
      onPress={() => setIsHidden(!isHidden)}
    />
  );
}
