import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { getStateAtTree, INITIAL_DEVICE_STATE } from '../../device/deviceState';
import { deviceStore } from '../../device/deviceStore';
import { SAMPLE_TREES } from '../../samples/sampleTrees';
import { CheckboxField, NumberField, SelectField } from './fields';

const ANGLES = [
  { key: 'headingDeg', label: 'Heading', min: 0, max: 359 },
  { key: 'pitchDeg', label: 'Pitch', min: -45, max: 60 },
  { key: 'rollDeg', label: 'Roll', min: -90, max: 90 },
] as const;

const COORDINATES = [
  { key: 'lat', label: 'Latitude', min: -90, max: 90 },
  { key: 'lng', label: 'Longitude', min: -180, max: 180 },
] as const;

function moveToTree(name: string): void {
  const tree = SAMPLE_TREES.find((candidate) => candidate.name === name) ?? SAMPLE_TREES[0];
  deviceStore.setState(getStateAtTree(tree));
}

export function SensorControls(): ReactElement {
  const state = useStore(deviceStore);
  const { position } = state;
  const treeInView = SAMPLE_TREES.find(
    (tree) => getStateAtTree(tree).cameraSceneUrl === state.cameraSceneUrl,
  );

  return (
    <section>
      <h2>Camera and location</h2>
      <SelectField
        label="Stand at"
        value={treeInView?.name ?? ''}
        options={SAMPLE_TREES.map(({ name }) => name)}
        onChange={moveToTree}
      />
      {ANGLES.map(({ key, label, ...range }) => (
        <NumberField
          key={key}
          type="range"
          label={`${label} ${state[key]}°`}
          value={state[key]}
          onChange={(value) => deviceStore.setState({ [key]: value })}
          {...range}
        />
      ))}
      <CheckboxField
        label="Compass"
        isChecked={state.hasOrientationSensor}
        onChange={(hasOrientationSensor) => deviceStore.setState({ hasOrientationSensor })}
      />
      <CheckboxField
        label="Location fix"
        isChecked={position !== null}
        onChange={(hasFix) =>
          deviceStore.setState({ position: hasFix ? INITIAL_DEVICE_STATE.position : null })
        }
      />
      {position !== null &&
        COORDINATES.map(({ key, ...field }) => (
          <NumberField
            key={key}
            type="number"
            value={position[key]}
            onChange={(value) => deviceStore.setState({ position: { ...position, [key]: value } })}
            {...field}
          />
        ))}
    </section>
  );
}
