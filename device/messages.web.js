// A browser that has no share sheet copies the text.
export async function shareMessage(message) {
  const isCopied = !navigator.share;
  try {
    await (isCopied ? navigator.clipboard.writeText(message) : navigator.share({ text: message }));
  } catch (error) {
    // Closing the share sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  }
  return { isCopied };
}
