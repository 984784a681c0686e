import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/useHousehold';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import LinkMenu from '../common/LinkMenu';

/** The title bar's Share button and options menu for the timetable `id`. */
export default function TimetableActions({ id, isShared }) {
  const { t } = useTranslation();
  const { role } = useSettings();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const menuLinks = [
    isShared && {
      href: `/timetable/changes?id=${id}`,
      title: t('timetable.changes.title'),
      icon: 'time-outline',
      tint: 'teal',
    },
    {
      href: `/timetable/form?id=${id}`,
      title: t('timetable.edit'),
      icon: 'create-outline',
      tint: 'stone',
    },
    role === 'owner' && {
      href: '/timetable/form',
      title: t('timetable.add'),
      icon: 'add',
      tint: 'blue',
    },
    { href: '/invite/accept', title: t('sharing.enterCode'), icon: 'key-outline', tint: 'gold' },
  ].filter(Boolean);

  return (
    <>
      <Button
        small
        look="plain"
        icon="people-outline"
        label={t('sharing.share')}
        onPress={() => router.navigate(`/invite?id=${id}`)}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('timetable.options')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <LinkMenu
          title={t('timetable.options')}
          links={menuLinks}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
