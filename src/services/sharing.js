import { Platform, Share as TextShare } from 'react-native';
import FileShare from 'react-native-share';

// Android reports every text share as completed, and many completed file shares as dismissed.
function getShareStatus(isReportedComplete) {
  if (Platform.OS === 'android') {
    return 'unknown';
  }
  return isReportedComplete ? 'shared' : 'dismissed';
}

export async function shareText(message) {
  const { action } = await TextShare.share({ message });
  return getShareStatus(action === TextShare.sharedAction);
}

export async function shareFiles({ uris, mimeType }) {
  // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
  const attachment = uris.length === 1 ? { url: uris[0] } : { urls: uris };
  const { success } = await FileShare.open({ ...attachment, type: mimeType, failOnCancel: false });
  return getShareStatus(success);
}
