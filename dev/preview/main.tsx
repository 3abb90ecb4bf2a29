import { type ReactElement, useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';

import { deviceStore } from '../device/deviceStore';
import { startFileServiceWorker } from '../device/startFileServiceWorker';
import { DiaryControls } from './controls/DiaryControls';
import { SelectField } from './controls/fields';
import { Inbox } from './controls/Inbox';
import { NotificationList, SharedItemList } from './controls/OutputLists';
import { SensorControls } from './controls/SensorControls';
import { PermissionControls, SystemControls } from './controls/SystemControls';
import { TestLogins } from './controls/TestLogins';

const SCREEN_SIZES = {
  '390 × 844': { width: 390, height: 844 },
  '320 × 640': { width: 320, height: 640 },
  '430 × 932': { width: 430, height: 932 },
};
type SizeName = keyof typeof SCREEN_SIZES;

function Preview(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [sizeName, setSizeName] = useState<SizeName>('390 × 844');
  const [colorScheme, setColorScheme] = useState('light');
  const fontScale = useStore(deviceStore, (state) => state.fontScale);

  function setTextSize(percentage: string): void {
    deviceStore.setState({ fontScale: parseInt(percentage, 10) / 100 });
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <main>
      <iframe
        ref={frameRef}
        title="Leafback"
        src={location.pathname + location.search}
        style={{ ...SCREEN_SIZES[sizeName], colorScheme }}
      />
      <aside>
        <DiaryControls frameRef={frameRef} />
        <section>
          <h2>Screen</h2>
          <SelectField
            label="Size"
            value={sizeName}
            options={Object.keys(SCREEN_SIZES) as SizeName[]}
            onChange={setSizeName}
          />
          <SelectField
            label="Text size"
            value={`${fontScale * 100}%`}
            options={['100%', '150%', '200%']}
            onChange={setTextSize}
          />
          <SelectField
            label="Appearance"
            value={colorScheme}
            options={['light', 'dark']}
            onChange={setColorScheme}
          />
        </section>
        <SensorControls />
        <SystemControls />
        <PermissionControls />
        <NotificationList />
        <TestLogins frameRef={frameRef} />
        <Inbox />
        <SharedItemList />
      </aside>
    </main>
  );
}

void startFileServiceWorker().then(() => {
  createRoot(document.getElementById('root') as HTMLElement).render(<Preview />);
});
