import { useTranslation } from 'react-i18next';
import { formatPickup } from '../../i18n/slots';
import Tag from '../common/Tag';

/** The pickup and the unsent-edit marker of a `slot` in a list. */
export default function SlotTags({ slot }) {
  const { t } = useTranslation();
  const pickup = formatPickup(slot);
  return (
    <>
      {pickup && <Tag icon="car" tint="ember" label={pickup} />}
      {slot.pending && <Tag icon="cloud-upload-outline" label={t('timetable.pending')} />}
    </>
  );
}
