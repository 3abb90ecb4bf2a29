import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button, Chip } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';

import { useRelation } from '../hooks/useRelation';
import { useSignInPrompt } from '../hooks/useSignInPrompt';
import type { Relation } from '../services/relations';

const strings = storyStrings.person;

export interface FollowButtonProps {
  relation: Relation;
  isFollowedOnServer: boolean;
  /** Makes it the chip at the end of a row, which screen readers announce with this name. */
  rowName?: string;
  style?: StyleProp<ViewStyle>;
}

export function FollowButton({
  relation,
  isFollowedOnServer,
  rowName,
  style,
}: FollowButtonProps): ReactElement {
  const { isActive, toggleRelation } = useRelation(relation, isFollowedOnServer);
  const signInPrompt = useSignInPrompt();
  const icon = isActive ? Check : Plus;
  const followLabel =
    relation.kind === 'tree' && rowName === undefined
      ? storyStrings.story.followTree
      : strings.follow;
  const label = isActive ? strings.following : followLabel;
  const handlePress = (): void => signInPrompt.runSignedIn(toggleRelation);

  return (
    <>
      {rowName === undefined ? (
        <Button
          label={label}
          icon={icon}
          variant={isActive ? 'secondary' : 'primary'}
          onPress={handlePress}
          style={style}
        />
      ) : (
        <Chip
          label={label}
          accessibilityLabel={`${label} ${rowName}`}
          icon={icon}
          onPress={handlePress}
        />
      )}
      {signInPrompt.sheet}
    </>
  );
}
