import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PermissionKind } from '@/lib/platform';
import { BYTES_PER_MEGABYTE } from '@/shared/constants/units';

import { deviceStore, getDeviceTime, setDeviceTime } from '../../device/deviceStore';
import { NumberField, SelectField } from './fields';

const PERMISSION_LABELS: [PermissionKind, string][] = [
  ['camera', 'Camera'],
  ['location', 'Location'],
  ['notifications', 'Notifications'],
  ['photoLibrary', 'Read photos'],
  ['gallerySave', 'Save photos'],
];

export function SystemControls(): ReactElement {
  const state = useStore(deviceStore);

  return (
    <section>
      <h2>System</h2>
      <SelectField
        label="Network"
        value={state.network}
        options={['wifi', 'cellular', 'offline']}
        onChange={(network) => deviceStore.setState({ network })}
      />
      <NumberField
        label="Free space, MB"
        type="number"
        min={0}
        value={state.freeByteCount / BYTES_PER_MEGABYTE}
        onChange={(value) => deviceStore.setState({ freeByteCount: value * BYTES_PER_MEGABYTE })}
      />
      <label>
        Clock
        <input
          type="datetime-local"
          value={format(getDeviceTime(), "yyyy-MM-dd'T'HH:mm")}
          onChange={({ target }) => setDeviceTime(new Date(target.value || Date.now()))}
        />
      </label>
      {state.clockOffsetMs !== 0 && (
        <button onClick={() => deviceStore.setState({ clockOffsetMs: 0 })}>Reset the clock</button>
      )}
    </section>
  );
}

export function PermissionControls(): ReactElement {
  const { permissions, promptAnswer, settingsOpenCount } = useStore(deviceStore);

  return (
    <section>
      <h2>Permissions</h2>
      {PERMISSION_LABELS.map(([kind, label]) => (
        <SelectField
          key={kind}
          label={label}
          value={permissions[kind]}
          options={
            kind === 'photoLibrary'
              ? ['requestable', 'granted', 'limited', 'denied']
              : ['requestable', 'granted', 'denied']
          }
          onChange={(status) =>
            deviceStore.setState({ permissions: { ...permissions, [kind]: status } })
          }
        />
      ))}
      <SelectField
        label="Prompt answer"
        value={promptAnswer}
        options={['granted', 'denied']}
        onChange={(answer) => deviceStore.setState({ promptAnswer: answer })}
      />
      {settingsOpenCount > 0 && <p>System settings opened by the app: {settingsOpenCount}</p>}
    </section>
  );
}
