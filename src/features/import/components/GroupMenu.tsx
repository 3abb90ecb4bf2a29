import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Split from 'lucide-react-native/icons/split';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/shared/components';
import { importStrings } from '@/shared/constants/strings/import';

import type { ImportGroup } from '../types';
import { getGroupName, getGroupStatus } from '../utils/describeGroup';
import type { GroupPanel } from './GroupCard';

const { review: strings } = importStrings;

interface GroupMenuProps {
  group: ImportGroup;
  isOpen: boolean;
  onClose: () => void;
  onOpen: (panel: GroupPanel) => void;
  onLeaveOut: () => void;
  onInclude: () => void;
}

export function GroupMenu({
  group,
  isOpen,
  onClose,
  onOpen,
  onLeaveOut,
  onInclude,
}: GroupMenuProps): ReactElement {
  const needsPin = getGroupStatus(group) === 'needsPin';
  const hasSeveralPhotos = group.photos.length > 1;
  const newTreeActions: SheetAction[] = needsPin
    ? [
        {
          label: strings.dropPin,
          description: hasSeveralPhotos ? strings.dropPinHint : undefined,
          icon: MapPin,
          onPress: () => onOpen('pin'),
        },
      ]
    : [
        { label: strings.rename, icon: Pencil, onPress: () => onOpen('rename') },
        { label: strings.movePin, icon: MapPin, onPress: () => onOpen('pin') },
      ];
  const splitAction: SheetAction = {
    label: strings.split,
    description: needsPin ? strings.splitHint : undefined,
    icon: Split,
    onPress: () => onOpen('photos'),
  };
  const actions: SheetAction[] = [
    ...(group.tree === null ? newTreeActions : []),
    { label: strings.sendToTree, icon: TreeDeciduous, onPress: () => onOpen('destination') },
    ...(hasSeveralPhotos ? [splitAction] : []),
    { label: strings.leaveOut, icon: EyeOff, onPress: onLeaveOut },
  ];

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={needsPin ? strings.noPlaceTitle(group.photos.length) : getGroupName(group)}
      actions={
        group.isLeftOut ? [{ label: strings.include, icon: Plus, onPress: onInclude }] : actions
      }
    />
  );
}
