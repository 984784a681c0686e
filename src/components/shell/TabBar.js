import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { styled } from 'styled-components/native';
import { useSettings } from '../../hooks/useHousehold';
import { color, size, space } from '../../theme/tokens';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Tappable from '../common/Tappable';
import Text from '../common/Text';

// iOS has no accessibility trait for "tab", so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TIMETABLE = { route: 'timetable', icon: 'calendar', title: 'timetable.title' };

const TABS = {
  owner: [
    { route: 'index', icon: 'sunny', title: 'today.title' },
    { route: 'countdowns', icon: 'hourglass', title: 'countdowns.title' },
    TIMETABLE,
    { route: 'more', icon: 'grid', title: 'more.title' },
  ],
  member: [TIMETABLE, { route: 'settings', icon: 'settings', title: 'settings.title' }],
};

const Bar = styled.View`
  align-items: center;
  border-top-width: 1px;
  border-color: ${color('line')};
  background-color: ${color('card')};
`;

const List = styled(Row)`
  width: 100%;
  max-width: ${size('content')};
`;

const Tab = styled(Tappable)`
  flex: 1 1 auto;
  min-height: 56px;
  align-items: center;
  justify-content: center;
  gap: 2px;
  padding: ${space('xs')};
`;

/** The tabs of the user's role. An owner opens Settings from More, which then stays selected. */
export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const tabs = TABS[useSettings().role];
  const selectedTab =
    tabs.find(({ route }) => route === state.routes[state.index].name) ?? tabs.at(-1);

  return (
    <Bar role="navigation" style={{ paddingBottom: insets.bottom }}>
      <List role="tablist">
        {tabs.map((tab) => {
          const isSelected = tab === selectedTab;
          const tone = isSelected ? 'accent' : 'muted';
          return (
            <Tab
              key={tab.route}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(tab.route, undefined, { merge: true })}
            >
              <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} tone={tone} />
              <Text variant="tag" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {t(tab.title)}
              </Text>
            </Tab>
          );
        })}
      </List>
    </Bar>
  );
}
