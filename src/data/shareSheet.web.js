/** Most desktop browsers have no share sheet, so there the text goes to the clipboard. */
export async function shareText(text) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return { isCopied: true };
  }
  await navigator.share({ text }).catch((error) => {
    // Closing the share sheet rejects with AbortError.
    if (error.name !== 'AbortError') throw error;
  });
  return { isCopied: false };
}
