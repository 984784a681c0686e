import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useSettings } from '../../hooks/useHousehold';
import { color, size, space } from '../../theme/tokens';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Tappable from '../common/Tappable';
import Text from '../common/Text';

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

/** The role's tabs. An owner reaches Settings through the last one, More, which then stays lit. */
export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const tabs = TABS[useSettings().role];
  const current = tabs.find(({ route }) => route === state.routes[state.index].name) ?? tabs.at(-1);

  return (
    <Bar role="navigation" style={{ paddingBottom: insets.bottom }}>
      <List role="tablist">
        {tabs.map((tab) => {
          const chosen = tab === current;
          const tone = chosen ? 'accent' : 'muted';
          return (
            <Tab
              key={tab.route}
              role="tab"
              aria-selected={chosen}
              onPress={() => navigation.navigate(tab.route, undefined, { merge: true })}
            >
              <Icon name={chosen ? tab.icon : `${tab.icon}-outline`} tone={tone} />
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
