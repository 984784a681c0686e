import Chip from './Chip';
import ChipRow from './ChipRow';

/** One choice among `options`: `{value, label, icon?, tint?}`. */
export default function ChipChoice({ label, options, value, onChange, scrolls }) {
  return (
    <ChipRow role="radiogroup" aria-label={label} scrolls={scrolls}>
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={String(option)}
          role="radio"
          aria-checked={option === value}
          isSelected={option === value}
          onPress={() => onChange(option)}
          {...chip}
        />
      ))}
    </ChipRow>
  );
}
