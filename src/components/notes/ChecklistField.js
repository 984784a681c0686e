import { useTranslation } from 'react-i18next';
import Section from '../common/Section';
import ChecklistLine from './ChecklistLine';

/** `value` is the note's checklist: an array of `{text, done}`. */
export default function ChecklistField({ value: lines, onChange }) {
  const { t } = useTranslation();

  function setLineDone(lineIndex, done) {
    onChange(lines.map((line, index) => (index === lineIndex ? { ...line, done } : line)));
  }

  return (
    <Section grouped title={t('notes.fields.checklist')}>
      {lines.map((line, index) => (
        <ChecklistLine key={index} line={line} onChange={(done) => setLineDone(index, done)} />
      ))}
    </Section>
  );
}
