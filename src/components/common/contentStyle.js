/** The page's margins, with the content centred in a wide window. */
export const contentStyle = (theme) => ({
  width: '100%',
  maxWidth: theme.size.content,
  alignSelf: 'center',
  paddingHorizontal: theme.space.lg,
});

/** The same for the inside of a scrolling page. */
export const scrollContentStyle = (theme) => ({
  ...contentStyle(theme),
  flexGrow: 1,
  gap: theme.space.lg,
  paddingTop: theme.space.xs,
  paddingBottom: theme.space.xl,
});
