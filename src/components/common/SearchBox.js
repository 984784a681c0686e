import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { radius, size, space } from '../../theme/tokens';
import BareInput from './fields/BareInput';
import InputFrame from './fields/InputFrame';
import Icon from './Icon';
import IconButton from './IconButton';

const Frame = styled(InputFrame)`
  min-height: ${size('target')};
  padding-left: ${space('lg')};
  border-radius: ${radius('lg')};
`;

export default function SearchBox({ label, value, onChange }) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <Frame $quiet $focused={focused}>
      <Icon name="search" size={18} tone="muted" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        onFocusChange={setFocused}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Frame>
  );
}
