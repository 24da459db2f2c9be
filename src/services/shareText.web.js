/** Opens the browser's share sheet ('presented'), or copies `message` where there is none ('copied'). */
export async function shareText(message) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(message);
    return 'copied';
  }
  try {
    await navigator.share({ text: message });
  } catch (error) {
    // Dismissing the sheet rejects with AbortError.
    if (error.name !== 'AbortError') throw error;
  }
  return 'presented';
}
