import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { filterSuggestions } from '../../rules/slotForm';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import TextField from '../common/fields/TextField';

/** A `TextField` that lists the matching `candidates` as chips under the input. */
function SuggestionField({ candidates, ...fieldProps }) {
  const { value, onChange } = fieldProps;
  const suggestions = filterSuggestions(candidates, value);
  return (
    <TextField {...fieldProps}>
      {suggestions.length > 0 && (
        <ChipRow scrolls>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === value}
              onPress={() => onChange(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </TextField>
  );
}

// `candidates` is a new array on each render of the form, so props are compared by value.
export default memo(SuggestionField, isEqual);
