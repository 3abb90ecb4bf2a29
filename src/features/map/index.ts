export { MapCanvas } from './components/MapCanvas';
export { MapControls } from './components/MapControls';
export { MapPreview } from './components/MapPreview';
export { PinPicker } from './components/PinPicker';
export { PinPickerModal } from './components/PinPickerModal';
export * from './core';
