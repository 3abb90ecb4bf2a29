import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import type { Tree } from '@/lib/db';
import { useDiary } from '@/lib/diary/hooks';
import { ActionSheet, type SheetAction } from '@/shared/components';
import { visitStrings } from '@/shared/constants/strings/visits';
import { formatLocalDate } from '@/shared/utils/formatDate';

import { DeletePhotoSheet } from '../components/DeletePhotoSheet';
import { DeleteVisitSheet } from '../components/DeleteVisitSheet';
import type { TimelineVisit } from '../services/timeline';
import { canDeleteVisit, canEditVisit } from '../utils/visitPermissions';

const strings = visitStrings.menu;

export type GetVisitMenuActions = (entry: TimelineVisit, tree: Tree) => SheetAction[];

interface MenuTarget {
  entry: TimelineVisit;
  /** The photo on screen, which can then be deleted on its own. */
  photoId?: string;
}

export interface VisitMenuOptions {
  tree: Tree;
  getExtraActions?: GetVisitMenuActions;
  onVisitDeleted?: () => void;
}

export interface VisitMenu {
  /** Returns `undefined` if the user can do nothing with the visit. */
  getOpenHandler: (target: MenuTarget) => (() => void) | undefined;
  /** Render these once, outside any list. */
  sheets: ReactNode;
}

/** The menu of a visit, with only the actions that the user is allowed. */
export function useVisitMenu({
  tree,
  getExtraActions,
  onVisitDeleted,
}: VisitMenuOptions): VisitMenu {
  const { userId } = useDiary();
  // The target outlives the open sheet, which needs its content while it slides away.
  const [target, setTarget] = useState<MenuTarget | null>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'deleteVisit' | 'deletePhoto' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function listActions({ entry, photoId }: MenuTarget): SheetAction[] {
    const { visit, photos } = entry;
    const isAuthor = canEditVisit(userId, visit);
    const actions = [
      isAuthor && {
        label: strings.edit,
        icon: Pencil,
        onPress: () => router.push(`/visit/${visit.id}/edit`),
      },
      ...(getExtraActions?.(entry, tree) ?? []),
      isAuthor && {
        label: strings.move,
        icon: ArrowRightLeft,
        onPress: () => router.push(`/visit/${visit.id}/move`),
      },
      isAuthor &&
        photoId !== undefined &&
        photos.length > 1 && {
          label: strings.deletePhoto,
          icon: ImageMinus,
          isDestructive: true,
          onPress: () => setOpenSheet('deletePhoto'),
        },
      canDeleteVisit(userId, visit, tree) && {
        label: strings.deleteVisit,
        icon: Trash,
        isDestructive: true,
        onPress: () => setOpenSheet('deleteVisit'),
      },
    ];
    return actions.filter((action) => action !== false);
  }

  function getOpenHandler(newTarget: MenuTarget): (() => void) | undefined {
    if (listActions(newTarget).length === 0) {
      return undefined;
    }
    return () => {
      setTarget(newTarget);
      setOpenSheet('menu');
    };
  }

  const sheets = target && (
    <>
      <ActionSheet
        title={formatLocalDate(target.entry.visit.takenAtLocal, 'long')}
        actions={listActions(target)}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
      />
      <DeleteVisitSheet
        entry={target.entry}
        isOpen={openSheet === 'deleteVisit'}
        onClose={closeSheet}
        onDeleted={onVisitDeleted}
      />
      {target.photoId !== undefined && (
        <DeletePhotoSheet
          visitId={target.entry.visit.id}
          photoId={target.photoId}
          isOpen={openSheet === 'deletePhoto'}
          onClose={closeSheet}
        />
      )}
    </>
  );

  return { getOpenHandler, sheets };
}
