import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { illustrationColors } from '@/shared/constants/theme';
import type { Season } from '@/shared/utils/seasons';

import { buildBranches, buildBranchPath, buildFoliagePath } from '../utils/treeDrawing';

const BRANCH_WIDTHS = [6, 3.4, 2, 1.2, 0.7, 0.45];

export interface SeasonalTreeProps {
  season: Season;
}

/** The same tree in each season, drawn at 5:6. */
export function SeasonalTree({ season }: SeasonalTreeProps): ReactElement {
  const { sky, sun, hill, ground, foliage } = illustrationColors.seasons[season];
  const branches = buildBranches();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 120" preserveAspectRatio="xMidYMid slice">
      <Rect width={100} height={120} fill={sky} />
      <Circle cx={83} cy={17} r={8} fill={sun} />
      <Path d="M0 92Q22 80 48 91T100 86V120H0Z" fill={hill} />
      <Path d="M0 107Q48 94 100 105V120H0Z" fill={ground} />
      {BRANCH_WIDTHS.map((width, depth) => (
        <Path
          key={depth}
          d={buildBranchPath(branches, depth)}
          stroke={illustrationColors.bark}
          strokeWidth={width}
          strokeLinecap="round"
        />
      ))}
      {foliage.map((color, layerIndex) => (
        <Path key={color} d={buildFoliagePath(branches, layerIndex)} fill={color} />
      ))}
    </Svg>
  );
}
