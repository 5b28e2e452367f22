import { MenuItem } from '../design-system';
import { CURRENCIES } from '../domain/currency';
import { useDialog } from '../hooks/useDialog';
import { useSetting } from '../hooks/useSetting';
import { useLocale } from '../i18n';

/** A MenuCard row that shows the currency setting and changes it in a bottom sheet. */
export function CurrencyItem() {
  const { t } = useLocale('salary');
  const { choose } = useDialog();
  const [currency, setCurrency] = useSetting('currency');

  async function chooseCurrency() {
    const chosenCurrency = await choose({
      title: t('currency.label'),
      message: t('currency.message'),
      actions: CURRENCIES.map(code => ({
        value: code,
        label: t(`currency.name.${code}`),
        ...(code === currency ? { kind: 'primary', icon: 'check' } : { kind: 'soft' }),
      })),
    });
    if (chosenCurrency) {
      setCurrency(chosenCurrency);
    }
  }

  return (
    <MenuItem
      icon="currency"
      title={t('currency.label')}
      value={t(`currency.name.${currency}`)}
      onPress={chooseCurrency}
    />
  );
}
