import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import mark from '../assets/mark.png';
import Button from '../src/components/common/Button';
import Column from '../src/components/common/Column';
import FieldPair from '../src/components/common/fields/FieldPair';
import ListCard from '../src/components/common/ListCard';
import ScrollScreen from '../src/components/common/ScrollScreen';
import Text from '../src/components/common/Text';
import { useAction } from '../src/hooks/useAction';
import { useCompleteOnboarding } from '../src/hooks/useCompleteOnboarding';
import { MODULE_LOOKS } from '../src/theme/looks';
import { radius, space } from '../src/theme/tokens';

const FEATURED_MODULES = ['countdowns', 'timetable', 'reminders'];

const Welcome = styled(Column)`
  flex-grow: 1;
  justify-content: center;
  padding-top: ${space('xl')};
`;

const Mark = styled.Image`
  width: 84px;
  height: 84px;
  margin-bottom: ${space('sm')};
  border-radius: ${radius('md')};
`;

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const completeOnboarding = useCompleteOnboarding();
  const [startAsOwner] = useAction(() => completeOnboarding('owner'));

  return (
    <ScrollScreen>
      <Welcome $gap="sm" $align="center">
        <Mark source={mark} alt="" />
        <Text variant="title" level={1} align="center">
          {t('onboarding.title')}
        </Text>
        <Text tone="muted" align="center">
          {t('onboarding.subtitle')}
        </Text>
      </Welcome>
      <Column $gap="sm">
        {FEATURED_MODULES.map((name) => (
          <ListCard
            key={name}
            {...MODULE_LOOKS[name]}
            title={t(`onboarding.${name}.title`)}
            detail={t(`onboarding.${name}.detail`)}
          />
        ))}
      </Column>
      <Text variant="detail" tone="muted" align="center">
        {t('onboarding.permission')} {t('onboarding.noAccount')}
      </Text>
      <Column $gap="md">
        <Button look="accent" label={t('onboarding.start')} onPress={startAsOwner} />
        <FieldPair minWidth={130}>
          <Button
            small
            look="secondary"
            label={t('onboarding.invited')}
            onPress={() => router.navigate('/invite/accept')}
          />
          <Button
            small
            look="secondary"
            label={t('onboarding.signIn')}
            onPress={() => router.navigate('/sign-in')}
          />
        </FieldPair>
      </Column>
    </ScrollScreen>
  );
}
