import { keepPreviousData } from '@tanstack/react-query';
import Sprout from 'lucide-react-native/icons/sprout';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { useDiaryQuery } from '@/lib/diary/hooks';
import {
  Button,
  SettingsGroup,
  SettingsRow,
  Sheet,
  Text,
  TextField,
  Touchable,
} from '@/shared/components';
import { importStrings } from '@/shared/constants/strings/import';
import { radii, sizes, spacing } from '@/shared/constants/theme';
import { getDistanceMeters } from '@/shared/utils/geo';
import { normalizeSearchText } from '@/shared/utils/normalizeSearchText';

import { searchExistingTrees } from '../services/existingTrees';
import type { ImportGroup } from '../types';
import { describeGroup, getGroupName } from '../utils/describeGroup';
import type { Destination } from '../utils/editGroups';
import { SourceImage } from './SourceImage';

const { destination: strings } = importStrings;
const INITIAL_TREE_COUNT = 8;
const MORE_TREE_COUNT = 30;

interface DestinationListProps {
  source: ImportGroup;
  groups: ImportGroup[];
  photoCount: number;
  onSelect: (destination: Destination) => void;
}

interface TreeRowProps {
  name: string;
  description: string | null;
  image: ReactNode;
  onPress: () => void;
}

function TreeRow({ name, description, image, onPress }: TreeRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {image}
      <View style={styles.labels}>
        <Text numberOfLines={2}>{name}</Text>
        {description !== null && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Returns the other new trees of the import whose name contains `text`, nearest first. */
function searchNewGroups(groups: ImportGroup[], source: ImportGroup, text: string): ImportGroup[] {
  function getDistance({ location }: ImportGroup): number {
    return location && source.location
      ? getDistanceMeters(location, source.location)
      : Number.MAX_VALUE;
  }
  const term = normalizeSearchText(text.trim());
  return groups
    .filter((group) => group.id !== source.id && group.tree === null && !group.isLeftOut)
    .filter((group) => term === '' || normalizeSearchText(getGroupName(group)).includes(term))
    .sort((first, second) => getDistance(first) - getDistance(second));
}

function DestinationList({
  source,
  groups,
  photoCount,
  onSelect,
}: DestinationListProps): ReactElement {
  const [text, setText] = useState('');
  const [limit, setLimit] = useState(INITIAL_TREE_COUNT);
  // One extra row tells whether there are more.
  const search = { text, origin: source.location, limit: limit + 1 };
  const { data = [] } = useDiaryQuery(
    ['importDestinations', search],
    (diary) => searchExistingTrees(diary, search),
    {
      placeholderData: keepPreviousData,
    },
  );
  const summaries = data.slice(0, limit).filter(({ tree }) => tree.id !== source.tree?.id);
  const newGroups = searchNewGroups(groups, source, text);
  const matchCount = Math.max(data.length, newGroups.length);
  const isSearchable = text !== '' || matchCount > INITIAL_TREE_COUNT;
  const canBecomeNewTree = source.tree !== null || photoCount < source.photos.length;

  return (
    <>
      {isSearchable && (
        <TextField label={strings.search} value={text} onChangeText={setText} autoCorrect={false} />
      )}
      {canBecomeNewTree && (
        <SettingsGroup>
          <SettingsRow
            icon={Sprout}
            label={strings.newTree}
            trailing={null}
            onPress={() => onSelect({ kind: 'newTree' })}
          />
        </SettingsGroup>
      )}
      {newGroups.length > 0 && (
        <SettingsGroup title={strings.inImport}>
          {newGroups.slice(0, limit).map((group) => (
            <TreeRow
              key={group.id}
              name={getGroupName(group)}
              description={describeGroup(group)}
              image={<SourceImage uri={group.photos[0]?.previewUri} style={styles.image} />}
              onPress={() => onSelect({ kind: 'group', groupId: group.id })}
            />
          ))}
        </SettingsGroup>
      )}
      {summaries.length > 0 && (
        <SettingsGroup title={strings.inDiary}>
          {summaries.map(({ tree, cover }) => (
            <TreeRow
              key={tree.id}
              name={tree.name}
              description={tree.placeName}
              image={<PhotoImage photo={cover} style={styles.image} />}
              onPress={() => onSelect({ kind: 'existingTree', tree })}
            />
          ))}
        </SettingsGroup>
      )}
      {matchCount > limit && (
        <Button
          label={strings.showMore}
          variant="secondary"
          onPress={() => setLimit(limit + MORE_TREE_COUNT)}
        />
      )}
      {newGroups.length + summaries.length === 0 && (
        <Text color="textSecondary">{strings.noMatch}</Text>
      )}
    </>
  );
}

interface DestinationSheetProps extends DestinationListProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DestinationSheet({
  isOpen,
  onClose,
  onSelect,
  ...listProps
}: DestinationSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={strings.title(listProps.photoCount)}>
      <DestinationList
        {...listProps}
        onSelect={(destination) => {
          onClose();
          onSelect(destination);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  image: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.small },
  labels: { flex: 1 },
});
