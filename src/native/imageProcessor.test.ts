import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from './imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function createStubContext(width: number, height: number) {
  const image = { width, height, release: jest.fn(), saveAsync: jest.fn(async () => ({})) };
  const context = {
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => image,
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, image };
}

it('crops the centre, then scales the long side of the crop', async () => {
  const { context } = createStubContext(4000, 3000);

  await imageProcessor.renderJpeg('photo', { aspectRatio: 3 / 4, maxSidePx: 512, quality: 0.8 });

  expect(context.crop).toHaveBeenCalledWith({
    originX: 875,
    originY: 0,
    width: 2250,
    height: 3000,
  });
  expect(context.resize).toHaveBeenCalledWith({ width: 384, height: 512 });
});

it('never scales up', async () => {
  const { context } = createStubContext(240, 320);

  await imageProcessor.renderJpeg('photo', { maxSidePx: 512, quality: 0.8 });

  expect(context.resize).not.toHaveBeenCalled();
});

it('releases the bitmaps when saving fails', async () => {
  const { context, image } = createStubContext(240, 320);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(imageProcessor.renderJpeg('photo', { quality: 0.8 })).rejects.toThrow('ENOSPC');

  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(1);
});
