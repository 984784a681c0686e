import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { useGoBack } from '../../hooks/useGoBack';
import { color, size, space } from '../../theme/tokens';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

const Page = styled.View`
  flex: 1;
  background-color: ${color('ground')};
`;

const Bar = styled(Row)`
  width: 100%;
  max-width: ${({ $wide }) => ($wide ? '100%' : size('content'))};
  min-height: 60px;
  align-self: center;
  padding: ${space('sm')};
  padding-left: ${({ $nested }) => space($nested ? 'xs' : 'lg')};
`;

/**
 * A page with its title bar, clear of the system's bars. With `parent` it has a back button.
 * `inTabs` leaves the bottom edge to the tab bar, and `wide` lets the bar span the window.
 */
export default function Screen({ title, parent, actions, inTabs, wide, children }) {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const goBack = useGoBack(parent);
  const safeAreaPadding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: inTabs ? 0 : bottom,
    paddingLeft: left,
  };

  return (
    <Page role="main" style={safeAreaPadding}>
      {title && (
        <Bar $gap="xs" $wide={wide} $nested={Boolean(parent)}>
          {parent && (
            <IconButton
              icon="chevron-back"
              tone="accent"
              label={t('common.back')}
              onPress={goBack}
            />
          )}
          <Column $grow>
            <Text
              variant={parent ? 'heading' : 'title'}
              level={1}
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
          </Column>
          {actions}
        </Bar>
      )}
      {children}
    </Page>
  );
}
