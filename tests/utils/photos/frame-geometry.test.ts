import fc from 'fast-check';
import { getFrameCrop, getFrameGeometry } from '@/utils/photos/frame-geometry';

test('crops a photo that is wider than the preview to the frame and its margin', () => {
  const geometry = { view: { width: 400, height: 800 }, frame: { width: 320, height: 80 } };

  expect(getFrameCrop(geometry, { width: 3000, height: 4000 })).toEqual({
    originX: 580,
    originY: 1770,
    width: 1840,
    height: 460,
  });
});

test('crops a square from the landscape photo of a tilted phone', () => {
  const geometry = { view: { width: 400, height: 800 }, frame: { width: 320, height: 80 } };

  expect(getFrameCrop(geometry, { width: 4000, height: 3000 })).toMatchObject({ width: 1840, height: 1840 });
});

test('keeps the crop inside any photo', () => {
  const size = fc.record({ width: fc.integer({ min: 200, max: 8000 }), height: fc.integer({ min: 200, max: 8000 }) });

  fc.assert(
    fc.property(size, size, (view, photo) => {
      const { originX, originY, width, height } = getFrameCrop(getFrameGeometry(view, 3.5), photo);
      return originX >= 0 && originY >= 0 && originX + width <= photo.width && originY + height <= photo.height;
    }),
  );
});
