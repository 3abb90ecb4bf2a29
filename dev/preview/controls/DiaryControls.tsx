import type { ReactElement, RefObject } from 'react';
import { useStore } from 'zustand';

import { ERASE_PATH } from '../../constants';
import { deviceStore } from '../../device/deviceStore';
import { readFile } from '../../device/fileStorage';
import { addLibraryItem } from '../../device/libraryItems';
import { getSamplePhotoUrl } from '../../samples/sampleTree';
import { SAMPLE_LIBRARY_TREES, SAMPLE_TREES } from '../../samples/sampleTrees';

async function addSamplePhotos(): Promise<void> {
  for (const [treeIndex, tree] of SAMPLE_LIBRARY_TREES.entries()) {
    for (const visit of tree.visits) {
      const photo = await readFile(getSamplePhotoUrl(tree, visit));
      const fileName = `IMG_${visit.date}_${treeIndex}.jpg`;
      await addLibraryItem(new File([photo], fileName, { lastModified: Date.parse(visit.date) }));
    }
  }
}

async function addChosenPhotos(input: HTMLInputElement): Promise<void> {
  for (const file of Array.from(input.files ?? [])) {
    await addLibraryItem(file);
  }
  input.value = '';
}

async function erasePhone(frame: HTMLIFrameElement | null): Promise<void> {
  frame?.remove();
  await fetch(ERASE_PATH);
  location.assign('/');
}

export interface DiaryControlsProps {
  frameRef: RefObject<HTMLIFrameElement | null>;
}

export function DiaryControls({ frameRef }: DiaryControlsProps): ReactElement {
  const libraryCount = useStore(deviceStore, (state) => state.libraryItems.length);

  function loadSampleDiary(): void {
    deviceStore.setState({ pendingTrees: SAMPLE_TREES });
    frameRef.current?.contentWindow?.location.assign('/');
  }

  return (
    <>
      <section>
        <h2>Leafback preview</h2>
        <p>
          This is the phone app, with these panels in place of the phone’s hardware. Start a diary
          of your own, or look around one with {SAMPLE_TREES.length} trees.
        </p>
        <button className="primary" onClick={loadSampleDiary}>
          Load the sample diary
        </button>
        <button onClick={() => frameRef.current?.contentWindow?.location.reload()}>
          Restart the app
        </button>
        <button onClick={() => erasePhone(frameRef.current)}>Erase the phone</button>
      </section>
      <section>
        <h2>Photo library ({libraryCount})</h2>
        <button onClick={addSamplePhotos}>Add the sample photos</button>
        <label>
          Add your own
          <input type="file" multiple onChange={(event) => addChosenPhotos(event.target)} />
        </label>
      </section>
    </>
  );
}
