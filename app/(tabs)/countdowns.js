import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipChoice from '../../src/components/common/ChipChoice';
import ListScreen from '../../src/components/common/ListScreen';
import { optionsFrom, withAll } from '../../src/components/common/optionsFrom';
import SearchBox from '../../src/components/common/SearchBox';
import CountdownCard from '../../src/components/countdowns/CountdownCard';
import NextCountdown from '../../src/components/countdowns/NextCountdown';
import NotificationsBanner from '../../src/components/shell/NotificationsBanner';
import UnreadableBanner from '../../src/components/shell/UnreadableBanner';
import { useRecords } from '../../src/hooks/useHousehold';
import { useSearch } from '../../src/hooks/useSearch';
import { useToday } from '../../src/hooks/useToday';
import { COUNTDOWN_CATEGORIES, standingsInOrder } from '../../src/rules/countdowns';
import { MODULE_LOOKS } from '../../src/theme/looks';

const CATEGORIES = withAll(optionsFrom(COUNTDOWN_CATEGORIES, 'countdowns.categories'));

const idOf = ({ countdown }) => countdown.id;
const titleOf = ({ countdown }) => countdown.title;

export default function CountdownsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const countdowns = useRecords('countdowns');
  const [thereAtFirst] = useState(() => new WeakSet(countdowns));
  const [category, setCategory] = useState(null);

  const standings = useMemo(() => standingsInOrder(countdowns, today), [countdowns, today]);
  const inCategory = useMemo(
    () => standings.filter(({ countdown }) => !category || countdown.category === category),
    [standings, category],
  );
  const { query, setQuery, matches } = useSearch(inCategory, titleOf);

  const renderItem = useCallback(
    ({ item }) => (
      <CountdownCard standing={item} today={today} justSaved={!thereAtFirst.has(item.countdown)} />
    ),
    [today, thereAtFirst],
  );

  const header = (
    <>
      <UnreadableBanner />
      <NotificationsBanner
        needed={countdowns.some(({ remindDaysBefore }) => remindDaysBefore !== null)}
      />
      {countdowns.length > 0 && (
        <>
          <NextCountdown standings={standings} />
          <SearchBox label={t('countdowns.search')} value={query} onChange={setQuery} />
          <ChipChoice
            scrolls
            label={t('countdowns.fields.category')}
            options={CATEGORIES}
            value={category}
            onChange={setCategory}
          />
        </>
      )}
    </>
  );

  return (
    <ListScreen
      inTabs
      title={t('countdowns.title')}
      header={header}
      entries={matches}
      keyOf={idOf}
      renderItem={renderItem}
      query={query}
      visibleRowCount={7}
      filtered={countdowns.length > 0}
      add={{ label: t('countdowns.add'), onPress: () => router.navigate('/countdown/form') }}
      empty={{
        ...MODULE_LOOKS.countdowns,
        title: t('countdowns.emptyTitle'),
        message: t('countdowns.empty'),
      }}
    />
  );
}
