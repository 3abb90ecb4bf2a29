import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';
import { radii, sizes, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import { formatNumber } from '@/shared/utils/formatNumber';

import { useRelation } from '../hooks/useRelation';
import { useSignInPrompt } from '../hooks/useSignInPrompt';
import type { Story } from '../types';

const strings = storyStrings.story;

export interface LikeButtonProps {
  story: Story;
}

export function LikeButton({ story }: LikeButtonProps): ReactElement {
  const { colors } = useTheme();
  const signInPrompt = useSignInPrompt();
  const { isActive, toggleRelation } = useRelation(
    { kind: 'like', targetId: story.id },
    story.isLiked,
  );
  const othersLikeCount = story.likeCount - Number(story.isLiked);
  const likeCount = othersLikeCount + Number(isActive);

  return (
    <>
      <Touchable
        aria-label={strings.likeLabel(isActive, likeCount)}
        onPress={() => signInPrompt.runSignedIn(toggleRelation)}
        style={[styles.button, { backgroundColor: colors.surfaceMuted }]}
      >
        <View aria-hidden>
          <Heart
            size={sizes.icon}
            strokeWidth={sizes.iconStroke}
            color={isActive ? colors.danger : colors.text}
            fill={isActive ? colors.danger : 'none'}
          />
        </View>
        <Text variant="bodyStrong">{likeCount > 0 ? formatNumber(likeCount) : strings.like}</Text>
      </Touchable>
      {signInPrompt.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 96,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
});
