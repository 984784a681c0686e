import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../i18n/format';
import { joinParts } from '../../i18n/parts';
import { OCCASION_LOOKS } from '../../theme/looks';
import ListCard from '../common/ListCard';
import GiftAmountTag from './GiftAmountTag';

function GiftCard({ gift }) {
  const { t } = useTranslation();
  return (
    <ListCard
      {...OCCASION_LOOKS[gift.occasion]}
      title={gift.person}
      detail={joinParts(
        t(`gifts.occasions.${gift.occasion}`),
        formatDay(gift.date, 'plain'),
        gift.description,
      )}
      onPress={() => router.navigate(`/gift/form?id=${gift.id}`)}
    >
      <GiftAmountTag direction={gift.direction} amount={gift.amount} currency={gift.currency} />
    </ListCard>
  );
}

export default memo(GiftCard);
