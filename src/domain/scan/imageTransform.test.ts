import fc from 'fast-check';
import { getCoverTransform, revealBox, transformBox } from './imageTransform';

const COVER_TRANSFORM = { scale: 0.2, offsetX: -100, offsetY: 0 };
const VISIBLE_AREA = { x: 0, y: 100, width: 400, height: 400 };

it('crops both sides of an image that is wider than the view', () => {
  expect(getCoverTransform({ width: 3000, height: 4000 }, { width: 400, height: 800 })).toEqual(
    COVER_TRANSFORM,
  );
});

it('keeps the transform when the box is already visible', () => {
  const box = { x: 1000, y: 1000, width: 500, height: 200 };

  expect(revealBox(COVER_TRANSFORM, box, VISIBLE_AREA)).toEqual(COVER_TRANSFORM);
});

it('moves a covered box up without shrinking it', () => {
  const box = { x: 1000, y: 3000, width: 500, height: 200 };

  expect(revealBox(COVER_TRANSFORM, box, VISIBLE_AREA)).toEqual({
    ...COVER_TRANSFORM,
    offsetY: -140,
  });
});

it('brings any box inside the visible area', () => {
  const pixels = fc.integer({ min: 1, max: 4000 });
  const tolerance = 1e-6;
  fc.assert(
    fc.property(fc.record({ x: pixels, y: pixels, width: pixels, height: pixels }), (imageBox) => {
      const box = transformBox(imageBox, revealBox(COVER_TRANSFORM, imageBox, VISIBLE_AREA));

      expect(box.x).toBeGreaterThan(-tolerance);
      expect(box.y).toBeGreaterThan(100 - tolerance);
      expect(box.x + box.width).toBeLessThan(400 + tolerance);
      expect(box.y + box.height).toBeLessThan(500 + tolerance);
    }),
  );
});
