import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { SettingsGroup, SettingsRow } from '@/shared/components';
import { importStrings } from '@/shared/constants/strings/import';

import type { ImportFailure } from '../types';

/** Offline, a whole library that is stored in the cloud fails at once. */
const MAX_LISTED_FAILURES = 100;

export function FailureList({
  failures,
  title,
}: {
  failures: ImportFailure[];
  title?: string;
}): ReactElement {
  const unlistedCount = failures.length - MAX_LISTED_FAILURES;
  return (
    <SettingsGroup
      title={title}
      footnote={unlistedCount > 0 ? importStrings.failures.more(unlistedCount) : undefined}
    >
      {failures.slice(0, MAX_LISTED_FAILURES).map(({ source, message }) => (
        <SettingsRow key={source.id} icon={FileX} label={source.fileName} description={message} />
      ))}
    </SettingsGroup>
  );
}
