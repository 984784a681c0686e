import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { space } from '../../theme/tokens';
import Button from './Button';
import Dialog from './Dialog';
import ListRow from './ListRow';

// The negative margin aligns the rows' icons with the dialog's title.
const LinkList = styled.View`
  margin: 0px -${space('md')};
`;

/** A dialog that navigates to one of `links`: `{href, title, icon, tint}`. */
export default function LinkMenu({ title, links, onClose }) {
  const { t } = useTranslation();

  function openLink(href) {
    onClose();
    router.navigate(href);
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <LinkList>
        {links.map(({ href, ...rowProps }) => (
          <ListRow key={href} {...rowProps} onPress={() => openLink(href)} />
        ))}
      </LinkList>
      <Button look="secondary" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
