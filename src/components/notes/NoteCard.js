import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { noteTitle } from '../../i18n/notes';
import { occurrenceLabel } from '../../i18n/reminders';
import { LINKS } from '../../rules/links';
import { color, radius, space } from '../../theme/tokens';
import Button from '../common/Button';
import Column from '../common/Column';
import Tag from '../common/Tag';
import Tappable from '../common/Tappable';
import Text from '../common/Text';
import ChecklistLine from './ChecklistLine';
import NotePhoto from './NotePhoto';

const PREVIEW_LINE_COUNT = 4;
const THUMBNAIL_STYLE = { aspectRatio: 4 / 3 };
// `maxWidth` keeps a card that is alone in its row to one column.
const HALF_WIDTH_STYLE = { flex: 1, maxWidth: '50%' };

const GridCell = styled.View`
  overflow: hidden;
  border-radius: ${radius('md')};
  background-color: ${color('card')};
`;

const OpenArea = styled(Tappable)`
  flex-grow: ${({ $fillsCard }) => ($fillsCard ? 1 : 0)};
`;

const Body = styled(Column)`
  padding: ${space('md')};
`;

function NoteCard({ note, isHalfWidth }) {
  const { t } = useTranslation();
  const { notes, notices } = useServices();
  const today = useToday();
  const lines = note.checklist ?? [];
  const hiddenLineCount = lines.length - PREVIEW_LINE_COUNT;
  const openNote = () => router.navigate(LINKS.note(note.id));

  return (
    <GridCell style={isHalfWidth && HALF_WIDTH_STYLE}>
      <OpenArea $fillsCard={lines.length === 0} onPress={openNote}>
        {note.photoPath && <NotePhoto photoPath={note.photoPath} style={THUMBNAIL_STYLE} />}
        <Body $gap="sm">
          <Text variant={note.checklist ? 'strong' : 'body'} numberOfLines={6}>
            {note.text || noteTitle(note)}
          </Text>
          {note.reminderAt && (
            <Tag icon="alarm-outline" tint="gold" label={occurrenceLabel(note.reminderAt, today)} />
          )}
        </Body>
      </OpenArea>
      {lines.slice(0, PREVIEW_LINE_COUNT).map((line, index) => (
        <ChecklistLine
          key={index}
          line={line}
          variant="detail"
          numberOfLines={2}
          onChange={(done) => notes.setLineDone(note.id, index, done).catch(notices.report)}
        />
      ))}
      {hiddenLineCount > 0 && (
        <Button
          small
          look="plain"
          label={t('notes.moreLines', { count: hiddenLineCount })}
          onPress={openNote}
        />
      )}
    </GridCell>
  );
}

export default memo(NoteCard);
