import { styled } from 'styled-components/native';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { formatDay } from '../../i18n/format';
import { isActiveOn, isCheckedOn } from '../../rules/routines';
import { space } from '../../theme/tokens';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import Text from '../common/Text';

const DayCheckbox = styled(Tappable)`
  flex: 1;
  align-items: center;
  gap: 2px;
  padding-bottom: ${space('md')};
`;

/** The checkbox of `routine` for one calendar `day`. */
export default function RoutineDay({ routine, day, isToday }) {
  const { routines } = useServices();
  const isChecked = isCheckedOn(routine, day);
  const uncheckedIcon = isActiveOn(routine, day) ? 'ellipse-outline' : 'remove-outline';
  const [toggleCheck] = useAction(() => routines.setChecked(routine.id, day, !isChecked));

  return (
    <DayCheckbox
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${routine.name}, ${formatDay(day, 'heading')}`}
      onPress={toggleCheck}
    >
      <Text
        variant="tag"
        tone={isToday ? 'accent' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {formatDay(day, 'shortWeekday')}
      </Text>
      <Icon
        name={isChecked ? 'checkmark-circle' : uncheckedIcon}
        size={30}
        tone={isChecked ? 'green' : 'outline'}
      />
    </DayCheckbox>
  );
}
