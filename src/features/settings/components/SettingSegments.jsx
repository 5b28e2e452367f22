import { Icon, Row, SegmentedControl, Stack, Typography } from '../../../design-system';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n';

/** Chooses one of `values` for the setting `name`, which also names its icon and its text. */
export function SettingSegments({ name, values }) {
  const { t } = useLocale('settings');
  const [selectedValue, setValue] = useSetting(name);
  const label = t(`${name}.label`);
  return (
    <Stack gap="sm">
      <Row gap="sm">
        <Icon name={name} />
        <Typography variant="label">{label}</Typography>
      </Row>
      <SegmentedControl
        label={label}
        options={values.map(value => ({ value, label: t(`${name}.${value}`) }))}
        value={selectedValue}
        onChange={setValue}
      />
    </Stack>
  );
}
