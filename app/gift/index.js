import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../src/components/common/Chip';
import ChipChoice from '../../src/components/common/ChipChoice';
import ModuleListScreen from '../../src/components/common/ModuleListScreen';
import { withAll } from '../../src/components/common/optionsFrom';
import SearchBox from '../../src/components/common/SearchBox';
import GiftCard from '../../src/components/gifts/GiftCard';
import { DIRECTION_OPTIONS, OCCASION_OPTIONS } from '../../src/components/gifts/giftOptions';
import PersonTotalsCard from '../../src/components/gifts/PersonTotalsCard';
import { useRecords } from '../../src/hooks/useHousehold';
import { useSearch } from '../../src/hooks/useSearch';
import { filterGifts, giftsInOrder, personKeyOf, totalsByPerson } from '../../src/rules/gifts';

const getTotalsKey = (totals) => totals.key;
const renderGift = ({ item }) => <GiftCard gift={item} />;

export default function GiftsScreen() {
  const { t } = useTranslation();
  const gifts = useRecords('gifts');
  const [direction, setDirection] = useState(null);
  const [occasion, setOccasion] = useState(null);
  const [isGrouped, setIsGrouped] = useState(false);
  const hasGifts = gifts.length > 0;

  const filteredGifts = useMemo(
    () => filterGifts(giftsInOrder(gifts), { direction, occasion }),
    [gifts, direction, occasion],
  );
  // Searching the person key matches every spelling of a name, so totals stay complete.
  const { query, setQuery, matches } = useSearch(filteredGifts, personKeyOf);
  const entries = useMemo(
    () => (isGrouped ? totalsByPerson(matches) : matches),
    [isGrouped, matches],
  );

  function showPersonGifts(person) {
    setQuery(person);
    setIsGrouped(false);
  }

  const renderTotals = ({ item }) => (
    <PersonTotalsCard totals={item} onPress={() => showPersonGifts(item.person)} />
  );

  const groupingToggle = (
    <Chip
      role="checkbox"
      aria-checked={isGrouped}
      isSelected={isGrouped}
      icon="people-outline"
      label={t('gifts.byPerson')}
      onPress={() => setIsGrouped(!isGrouped)}
    />
  );

  const filters = (
    <>
      <SearchBox label={t('gifts.search')} value={query} onChange={setQuery} />
      <ChipChoice
        scrolls
        label={t('gifts.fields.direction')}
        options={withAll(DIRECTION_OPTIONS)}
        value={direction}
        onChange={setDirection}
      />
      <ChipChoice
        scrolls
        label={t('gifts.fields.occasion')}
        options={[{ value: null, label: t('gifts.allOccasions') }, ...OCCASION_OPTIONS]}
        value={occasion}
        onChange={setOccasion}
      />
    </>
  );

  return (
    <ModuleListScreen
      moduleName="gifts"
      formHref="/gift/form"
      actions={hasGifts && groupingToggle}
      header={hasGifts && filters}
      query={query}
      visibleRowCount={6}
      filtered={hasGifts}
      entries={entries}
      keyOf={isGrouped ? getTotalsKey : undefined}
      renderItem={isGrouped ? renderTotals : renderGift}
    />
  );
}
