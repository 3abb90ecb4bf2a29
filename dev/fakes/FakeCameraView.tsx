import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { CameraViewProps } from '@/lib/platform';

import { type DeviceState, SAMPLE_HEADING_DEG } from '../device/deviceState';
import { deviceStore } from '../device/deviceStore';
import { createFile, readFile } from '../device/fileStorage';

const FRAME_WIDTH_PX = 900;
const FRAME_HEIGHT_PX = 1200;
/** A horizontal field of view of 45°, so that eight frames make a full turn. */
const PIXELS_PER_DEGREE = FRAME_WIDTH_PX / 45;
const JPEG_QUALITY = 0.9;

/** Draws the scene, surrounded by mirrored copies of itself, as seen from `state`. */
function drawScene(canvas: HTMLCanvasElement, scene: ImageBitmap, state: DeviceState): void {
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  const scale = Math.max(FRAME_WIDTH_PX / scene.width, FRAME_HEIGHT_PX / scene.height);
  const [width, height] = [scene.width * scale, scene.height * scale];
  const offsetX = (state.headingDeg - SAMPLE_HEADING_DEG) * PIXELS_PER_DEGREE;
  const offsetY = -state.pitchDeg * PIXELS_PER_DEGREE;

  for (const row of [Math.floor(offsetY / height), Math.ceil(offsetY / height)]) {
    for (const column of [Math.floor(offsetX / width), Math.ceil(offsetX / width)]) {
      context.resetTransform();
      context.translate(FRAME_WIDTH_PX / 2, FRAME_HEIGHT_PX / 2);
      context.translate(column * width - offsetX, row * height - offsetY);
      context.scale(column % 2 === 0 ? 1 : -1, row % 2 === 0 ? 1 : -1);
      context.drawImage(scene, -width / 2, -height / 2, width, height);
    }
  }
}

export function FakeCameraView({ ref, style, onReady, onError }: CameraViewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const sceneUrl = useStore(deviceStore, (state) => state.cameraSceneUrl);
  const reportReady = useEffectEvent(onReady);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let scene: ImageBitmap | undefined;
    let isCurrent = true;

    function drawFrame(): void {
      if (scene !== undefined && canvasRef.current !== null) {
        drawScene(canvasRef.current, scene, deviceStore.getState());
      }
    }

    async function loadScene(): Promise<void> {
      scene = await createImageBitmap(await readFile(sceneUrl));
      if (isCurrent) {
        drawFrame();
        reportReady();
      }
    }

    loadScene().catch((error: Error) => reportError(error));
    const unsubscribe = deviceStore.subscribe(drawFrame);
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [sceneUrl]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const dataUri = canvasRef.current?.toDataURL('image/jpeg', JPEG_QUALITY);
      if (dataUri === undefined) {
        throw new Error('takePhoto was called after the camera was unmounted');
      }
      return createFile('temporary', 'capture.jpg', await readFile(dataUri));
    },
  }));

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        width={FRAME_WIDTH_PX}
        height={FRAME_HEIGHT_PX}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      />
    </View>
  );
}
