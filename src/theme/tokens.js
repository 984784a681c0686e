/** Theme values for use inside a styled template: `padding: ${space('lg')}`. */
export const color = (name) => (props) => props.theme.colors[name];

const pixels = (scale) => (name) => (props) => `${props.theme[scale][name]}px`;

export const space = pixels('space');
export const radius = pixels('radius');
export const size = pixels('size');

/** A tone names either a colour or a tint, whose ink it then is. */
export const toneColor = (theme, tone) => theme.colors[tone] ?? theme.tints[tone].ink;
