import { Pill } from './Pill';
import { PillRow } from './PillRow';

/** Selects one of `options` (`{ value, label, icon }`). `label` is the accessible name of the group. */
export function PillRadioGroup({ label, options, value, onChange }) {
  return (
    <PillRow role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Pill
          key={option.value}
          role="radio"
          icon={option.icon}
          label={option.label}
          isOn={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </PillRow>
  );
}
