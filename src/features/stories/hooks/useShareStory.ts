import { usePlatform } from '@/lib/platform/hooks';
import { showErrorToast } from '@/shared/components';

export function useShareStory(): (url: string, title: string) => void {
  const { shareSheet } = usePlatform();
  return (url, title) => void shareSheet.shareLink(url, title).catch(showErrorToast);
}
