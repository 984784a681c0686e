const EVENTS = ['online', 'offline'];

export const network = {
  watch(listener) {
    const onChange = ({ type }) => listener(type === 'online');
    EVENTS.forEach((type) => window.addEventListener(type, onChange));
    return () => EVENTS.forEach((type) => window.removeEventListener(type, onChange));
  },
};
