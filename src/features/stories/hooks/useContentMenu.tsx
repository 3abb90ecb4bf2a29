import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';

import { useDiary } from '@/lib/diary/hooks';
import { ActionSheet } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';

import { BlockSheet } from '../components/BlockSheet';
import { ReportSheet } from '../components/ReportSheet';
import type { MenuContent } from '../types';
import { getPersonName } from '../utils/personName';
import { useSignInPrompt } from './useSignInPrompt';

const strings = storyStrings.moderation;

export interface ContentMenu {
  openMenu: (content: MenuContent) => void;
  sheets: ReactElement | null;
}

/** The menu of a public story, visit or person. The user's own content has no Report or Block. */
export function useContentMenu(): ContentMenu {
  const { userId } = useDiary();
  const signInPrompt = useSignInPrompt();
  const [content, setContent] = useState<MenuContent | null>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'block' | null>(null);

  function openMenu(newContent: MenuContent): void {
    setContent(newContent);
    setOpenSheet('menu');
  }

  if (content === null) {
    return { openMenu, sheets: null };
  }

  // A sheet may report its closing after the next one has opened.
  const getSheetProps = (name: typeof openSheet): { isOpen: boolean; onClose: () => void } => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet((current) => (current === name ? null : current)),
  });
  const { title, target, author } = content;
  const actions = [...(content.actions ?? [])];
  if (author?.id !== userId) {
    actions.push({
      label: strings.report[target.targetType],
      icon: Flag,
      onPress: () => signInPrompt.runSignedIn(() => setOpenSheet('report')),
    });
  }
  if (author !== undefined && author.id !== userId) {
    actions.push({
      label: strings.block(getPersonName(author)),
      icon: Ban,
      isDestructive: true,
      onPress: () => signInPrompt.runSignedIn(() => setOpenSheet('block')),
    });
  }

  const sheets = (
    <>
      <ActionSheet title={title} actions={actions} {...getSheetProps('menu')} />
      <ReportSheet key={`report ${target.targetId}`} target={target} {...getSheetProps('report')} />
      {author && <BlockSheet key={author.id} person={author} {...getSheetProps('block')} />}
      {signInPrompt.sheet}
    </>
  );
  return { openMenu, sheets };
}
