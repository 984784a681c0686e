import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, useWindowDimensions } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { space } from '../../theme/tokens';
import AddButton from './AddButton';
import Column from './Column';
import { contentStyle } from './contentStyle';
import EmptyState from './EmptyState';
import Screen from './Screen';

const PHONE_WINDOW_HEIGHT = 844;

const Header = styled(Column)`
  padding-bottom: ${space('md')};
`;

const Gap = styled.View`
  height: ${space('sm')};
`;

const Separator = () => <Gap />;

const getEntryId = (entry) => entry.id;

/**
 * A `Screen` with a virtualised list of `entries`. `add` is `{label, onPress}` and `empty` holds
 * an `EmptyState`'s props. With `filtered`, an empty list means that nothing matched.
 *
 * On mount and when the search `query` changes, only the visible rows render before the first
 * paint. `visibleRowCount` is their number in a window of PHONE_WINDOW_HEIGHT.
 */
export default function ListScreen({
  entries,
  renderItem,
  keyOf = getEntryId,
  columns = 1,
  header,
  add,
  empty,
  filtered,
  query,
  visibleRowCount = 8,
  ...screen
}) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isEmpty = entries.length === 0 && !filtered;

  const { height: windowHeight } = useWindowDimensions();
  const firstPageRowCount = Math.ceil((visibleRowCount * windowHeight) / PHONE_WINDOW_HEIGHT);
  const isQuerySettled = useDeferredValue(query) === query;
  const listEntries = isQuerySettled ? entries : entries.slice(0, firstPageRowCount * columns);

  const placeholder = isEmpty ? (
    <EmptyState action={add && { icon: 'add', ...add }} {...empty} />
  ) : (
    <EmptyState
      icon="search"
      tint="stone"
      title={t('common.noMatchTitle')}
      message={t('common.noMatch')}
    />
  );

  return (
    <Screen {...screen}>
      <Column $grow>
        <FlatList
          key={columns}
          data={listEntries}
          renderItem={renderItem}
          keyExtractor={keyOf}
          numColumns={columns}
          columnWrapperStyle={columns > 1 ? { gap: theme.space.sm } : undefined}
          initialNumToRender={firstPageRowCount}
          windowSize={5}
          strictMode
          keyboardShouldPersistTaps="handled"
          // On the web, "on-drag" would blur the search box on every programmatic scroll.
          keyboardDismissMode={Platform.select({ native: 'on-drag' })}
          ItemSeparatorComponent={Separator}
          ListHeaderComponent={header ? <Header $gap="sm">{header}</Header> : null}
          ListEmptyComponent={placeholder}
          contentContainerStyle={{
            ...contentStyle(theme),
            flexGrow: 1,
            paddingBottom: isEmpty ? theme.space.lg : theme.size.addButton + theme.space.xxl,
          }}
        />
        {add && !isEmpty && <AddButton {...add} />}
      </Column>
    </Screen>
  );
}
