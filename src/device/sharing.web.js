export { setStringAsync as copyText } from 'expo-clipboard';

async function openShareSheet(text) {
  try {
    await navigator.share({ text });
  } catch (error) {
    const dismissed = error.name === 'AbortError';
    if (!dismissed) throw error;
  }
}

/** Null in a browser that has no share sheet. */
export const shareText = navigator.share ? openShareSheet : null;
