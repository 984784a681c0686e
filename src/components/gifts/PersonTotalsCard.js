import { useTranslation } from 'react-i18next';
import { GIFT_DIRECTIONS } from '../../rules/gifts';
import ListCard from '../common/ListCard';
import Row from '../common/Row';
import GiftAmountTag from './GiftAmountTag';

/** One entry of `totalsByPerson`, with a tag per direction and currency. */
export default function PersonTotalsCard({ totals, onPress }) {
  const { t } = useTranslation();
  return (
    <ListCard
      icon="person-outline"
      tint="rose"
      title={totals.person}
      detail={t('gifts.count', { count: totals.gifts.length })}
      onPress={onPress}
    >
      <Row $gap="xs" $wrap>
        {GIFT_DIRECTIONS.flatMap((direction) =>
          totals[direction].map((total) => (
            <GiftAmountTag key={direction + total.currency} direction={direction} {...total} />
          )),
        )}
      </Row>
    </ListCard>
  );
}
