import { useTranslation } from 'react-i18next';
import StandingSummary from './StandingSummary';

/** Names the next event among `standings`, which are in order. */
export default function NextCountdown({ standings }) {
  const { t } = useTranslation();
  const caption = t('countdowns.next');
  const [next] = standings;
  if (next.days < 0)
    return <StandingSummary caption={caption} title={t('countdowns.nothingAhead')} />;

  const others = standings.filter(({ days }) => days === next.days).length - 1;
  return (
    <StandingSummary
      caption={others > 0 ? t('countdowns.nextWithOthers', { count: others }) : caption}
      title={next.countdown.title}
      standing={next}
    />
  );
}
