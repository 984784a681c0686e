import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../i18n/format';
import Tag from '../common/Tag';

const DIRECTION_STYLES = {
  given: { icon: 'arrow-up', tint: 'blue' },
  received: { icon: 'arrow-down', tint: 'green' },
};

/** "Received $80.00", or only the `direction` when `amount` is null. */
export default function GiftAmountTag({ direction, amount, currency }) {
  const { t } = useTranslation();
  const label =
    amount === null
      ? t(`gifts.directions.${direction}`)
      : t(`gifts.amount.${direction}`, { amount: formatMoney(amount, currency) });
  return <Tag {...DIRECTION_STYLES[direction]} label={label} />;
}
