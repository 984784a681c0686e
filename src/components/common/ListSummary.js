import Column from './Column';
import SummaryCard from './SummaryCard';
import Text from './Text';

/** A `SummaryCard` with a caption, a title and an optional detail line above `children`. */
export default function ListSummary({ caption, title, detail, children }) {
  return (
    <SummaryCard $gap="md">
      <Column>
        <Text variant="tag" tone="accentOnSummary">
          {caption}
        </Text>
        <Text variant="title" tone="onSummary">
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" tone="mutedOnSummary">
            {detail}
          </Text>
        ) : null}
      </Column>
      {children}
    </SummaryCard>
  );
}
