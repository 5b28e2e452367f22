import { Icon, Row, SegmentedControl, Stack, Typography } from '../../../design-system';
import { useSetting } from '../../../hooks/useSetting';

/** Chooses one of `values` for the setting `name`, which also names its icon. */
export function SettingSegments({ name, label, values, getValueLabel }) {
  const [selectedValue, setValue] = useSetting(name);
  return (
    <Stack gap="sm">
      <Row gap="sm">
        <Icon name={name} />
        <Typography variant="label">{label}</Typography>
      </Row>
      <SegmentedControl
        label={label}
        options={values.map(value => ({ value, label: getValueLabel(value) }))}
        value={selectedValue}
        onChange={setValue}
      />
    </Stack>
  );
}
