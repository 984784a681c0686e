/** The widget's view. The library calls it as a plain function, so there are no hooks or context. */
// React Compiler would add a hook call to each component.
'use no memo';

import { FlexWidget, ListWidget, TextWidget } from 'react-native-android-widget';
import { t } from '../i18n';

/** Android draws the widget as pictures, so each part that can be tapped repeats its words. */
const opensToday = (...words) => ({
  clickAction: 'OPEN_URI',
  clickActionData: { uri: 'hearthday:///' },
  accessibilityLabel: words.filter(Boolean).join(', '),
});

function Line({ theme, text, type, color, maxLines = 1 }) {
  const { fontFamily, fontSize } = theme.type[type];
  const style = { fontFamily, fontSize, color: theme.colors[color] };
  return <TextWidget text={text} maxLines={maxLines} truncate="END" style={style} />;
}

function Row({ theme, title, detail, pickup }) {
  return (
    <FlexWidget
      {...opensToday(title, detail, pickup)}
      style={{ width: 'match_parent', paddingTop: theme.space.sm }}
    >
      {title && <Line theme={theme} text={title} type="strong" color="text" />}
      {detail && <Line theme={theme} text={detail} type="detail" color="muted" maxLines={2} />}
      {pickup && <Line theme={theme} text={pickup} type="label" color="accent" maxLines={2} />}
    </FlexWidget>
  );
}

export default function TodayWidget({ theme, page: { dayLabel, rows, footnote } }) {
  const title = t('widget.title');
  const lines = [...rows, ...(footnote ? [{ detail: footnote }] : [])].map((row, place) => (
    <Row key={place} theme={theme} {...row} />
  ));

  return (
    <FlexWidget
      {...opensToday(title, dayLabel)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: theme.space.lg,
        borderRadius: theme.radius.md,
        backgroundColor: theme.colors.card,
      }}
    >
      <FlexWidget
        style={{
          width: 'match_parent',
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'space-between',
        }}
      >
        <Line theme={theme} text={title} type="heading" color="accent" />
        <Line theme={theme} text={dayLabel} type="detail" color="muted" />
      </FlexWidget>
      {/* A list swallows taps on its blank space, so there is none without rows. */}
      {rows.length > 0 ? <ListWidget>{lines}</ListWidget> : lines}
    </FlexWidget>
  );
}
