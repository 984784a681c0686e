import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';
import { useRecords } from '../../hooks/useHousehold';
import { MODULE_LOOKS } from '../../theme/looks';
import { color, radius, space } from '../../theme/tokens';
import Column from '../common/Column';
import IconTile from '../common/IconTile';
import Tappable from '../common/Tappable';
import Text from '../common/Text';

const MIN_TILE_WIDTH = 130;

const Tile = styled(Tappable)`
  flex: 1 1 40%;
  gap: ${space('md')};
  padding: ${space('lg')};
  border-radius: ${radius('md')};
  background-color: ${color('card')};
`;

/** Links to a module's list at `href` and shows its number of `recordKind` records. */
export default function ModuleTile({ moduleName, recordKind, href }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const recordCount = useRecords(recordKind).length;
  return (
    <Tile style={{ minWidth: MIN_TILE_WIDTH * fontScale }} onPress={() => router.navigate(href)}>
      <IconTile {...MODULE_LOOKS[moduleName]} />
      <Column>
        <Text variant="strong">{t(`${moduleName}.title`)}</Text>
        <Text variant="detail" tone="muted">
          {t(`more.counts.${recordKind}`, { count: recordCount })}
        </Text>
      </Column>
    </Tile>
  );
}
