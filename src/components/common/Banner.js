import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { radius, space } from '../../theme/tokens';
import Button from './Button';
import Column from './Column';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

const Box = styled(Row)`
  border-radius: ${radius('md')};
  background-color: ${({ theme, $tint }) => theme.tints[$tint].wash};
`;

const Content = styled(Row)`
  padding: ${space('md')};
`;

/** A message that stays until its cause is gone. `action` holds a `Button`'s props. */
export default function Banner({ text, icon = 'alert-circle', tint = 'gold', action, onDismiss }) {
  const { t } = useTranslation();
  return (
    <Box role="alert" $tint={tint} $align="flex-start">
      <Content $grow $gap="sm" $align="flex-start">
        <Icon name={icon} size={18} tone={tint} />
        <Column $grow $gap="sm">
          <Text variant="detail">{text}</Text>
          {action && (
            <Row>
              <Button small look="plain" {...action} />
            </Row>
          )}
        </Column>
      </Content>
      {onDismiss && <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />}
    </Box>
  );
}
