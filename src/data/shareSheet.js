import { Share } from 'react-native';

export async function shareText(text) {
  await Share.share({ message: text });
  return { isCopied: false };
}
